import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { sizes } from '@styles/tokens';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

type GlyphProps = { name: GlyphName; color: string; size?: number };

/** A decorative icon, hidden from screen readers. */
export function Glyph({ name, color, size = sizes.icon }: GlyphProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} color={color} size={size} />;
}

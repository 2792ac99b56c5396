import type { ReactElement } from 'react';

import { useAnnouncement } from '@hooks/useAnnouncement';
import { sizes } from '@styles/tokens';

import { Banner, type BannerProps } from './Banner';
import { Glyph, type GlyphName } from './Glyph';

export type HintBannerProps = Omit<BannerProps, 'renderIcon' | 'children'> & { icon: GlyphName };

/** An inline message with an optional remedy. Screen readers announce it. */
export function HintBanner({ icon, ...bannerProps }: HintBannerProps): ReactElement {
  useAnnouncement(bannerProps.message);

  return (
    <Banner
      {...bannerProps}
      renderIcon={color => <Glyph name={icon} size={sizes.smallIcon} color={color} />}
    />
  );
}

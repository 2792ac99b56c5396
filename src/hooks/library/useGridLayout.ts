import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@styles/tokens';

/** Space around and between the cards. */
export const GRID_GAP = spacing.lg;

/** A wide screen gains a column for each multiple of this width, at the default text size. */
const COLUMN_WIDTH = 200;

/** Above this system text size, names do not fit two columns on a phone. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

export function useGridLayout(): { columnCount: number; cardWidth: number } {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = windowWidth - insets.left - insets.right;

  const columnCount = Math.max(
    fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2,
    Math.floor(width / (COLUMN_WIDTH * Math.max(fontScale, 1)))
  );
  return { columnCount, cardWidth: (width - GRID_GAP) / columnCount - GRID_GAP };
}

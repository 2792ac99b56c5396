import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getWindowClass } from '@styles/getWindowClass';
import { spacing } from '@styles/tokens';

type EditorFooterProps = { children: ReactNode };

/** The row of main buttons, clear of the home bar. */
export function EditorFooter({ children }: EditorFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // In landscape, `EditorLayout` applies the inset to both of its columns.
  const marginBottom = getWindowClass(useWindowDimensions()) === 'landscape' ? 0 : bottom;

  return <View style={[styles.footer, { marginBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

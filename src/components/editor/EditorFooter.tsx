import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@styles/tokens';

type EditorFooterProps = { children: ReactNode };

/** The row of main buttons, clear of the home bar. */
export function EditorFooter({ children }: EditorFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { marginBottom: bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

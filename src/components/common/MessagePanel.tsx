import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { sizes, spacing } from '@styles/tokens';

type MessagePanelProps = {
  illustration: ReactNode;
  title: string;
  message: string;
  /** `ActionButton`s that say what to do next. */
  children: ReactNode;
};

/** A full-screen empty or error state. */
export function MessagePanel({
  illustration,
  title,
  message,
  children,
}: MessagePanelProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <ScrollView contentContainerStyle={styles.panel}>
      {illustration}
      <View style={styles.group}>
        <Text role="heading" variant="headlineSmall" style={styles.text}>
          {title}
        </Text>
        <Text variant="bodyLarge" style={[styles.text, { color: colors.onSurfaceVariant }]}>
          {message}
        </Text>
      </View>
      <View style={styles.group}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  group: { width: '100%', maxWidth: sizes.maxDialogWidth, gap: spacing.md },
  text: { textAlign: 'center' },
});

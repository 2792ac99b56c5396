import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { spacing } from '@styles/tokens';

type PreferenceGroupProps = { title: string; children: ReactNode };

export function PreferenceGroup({ title, children }: PreferenceGroupProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.group}>
      <Text role="heading" variant="labelLarge" style={[styles.title, { color: colors.primary }]}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginStart: spacing.sm, textTransform: 'uppercase' },
});

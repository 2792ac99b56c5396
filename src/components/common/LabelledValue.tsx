import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { spacing } from '@styles/tokens';

type LabelledValueProps = { label: string; value?: string };

/** The text of a row. The value is at the end of the line, or below the label when both do not fit. */
export function LabelledValue({ label, value }: LabelledValueProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.texts}>
      <Text variant="bodyLarge" style={styles.text}>
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="bodyLarge" style={[styles.text, { color: colors.onSurfaceVariant }]}>
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});

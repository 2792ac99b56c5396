import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@styles/tokens';

type TabBarProps<Value extends string> = {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function TabBar<Value extends string>({
  tabs,
  value,
  onChange,
}: TabBarProps<Value>): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <TouchableRipple
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && { borderColor: colors.primary }]}
          >
            <Text
              variant={isSelected ? 'labelLarge' : 'bodyMedium'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={isSelected && { color: colors.primary }}
            >
              {tab.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginHorizontal: spacing.lg, borderBottomWidth: 1 },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    marginBottom: -1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});

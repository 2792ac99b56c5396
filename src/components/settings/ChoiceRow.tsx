import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { AppDialog } from '@components/common/AppDialog';
import { DialogButton } from '@components/common/DialogButton';
import { Glyph, type GlyphName } from '@components/common/Glyph';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';
import { sizes, spacing } from '@styles/tokens';

import { PreferenceRow } from './PreferenceRow';

type ChoiceRowProps<Value extends string> = {
  icon: GlyphName;
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A preference with a few values, which a dialog lists. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find(option => option.value === value)?.label;
  const secondaryText = { color: colors.onSurfaceVariant };
  const closeDialog = (): void => setIsOpen(false);

  return (
    <>
      <PreferenceRow
        icon={icon}
        label={label}
        role="button"
        aria-label={`${label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="bodyLarge" style={[styles.value, secondaryText]}>
          {valueLabel}
        </Text>
        <Glyph name="chevron-right" color={colors.onSurfaceVariant} />
      </PreferenceRow>
      <AppDialog
        isVisible={isOpen}
        title={label}
        onDismiss={closeDialog}
        actions={<DialogButton label={t('common.cancel')} onPress={closeDialog} />}
      >
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {options.map(option => (
            <TouchableRipple
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              onPress={() => {
                closeDialog();
                onChange(option.value);
              }}
            >
              <View style={styles.option}>
                {option.value === value ? (
                  <Glyph name="radiobox-marked" color={colors.primary} />
                ) : (
                  <Glyph name="radiobox-blank" color={colors.onSurfaceVariant} />
                )}
                <Text variant="bodyLarge" style={layoutStyles.fill}>
                  {option.label}
                </Text>
                {option.detail !== undefined && (
                  <Text variant="bodyMedium" style={secondaryText}>
                    {option.detail}
                  </Text>
                )}
              </View>
            </TouchableRipple>
          ))}
        </View>
      </AppDialog>
    </>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%', marginEnd: -spacing.sm, textAlign: 'right' },
  options: { marginHorizontal: -spacing.xl, marginBottom: -spacing.lg },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
});

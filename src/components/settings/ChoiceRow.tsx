import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@components/common/AppDialog';
import { DialogButton } from '@components/common/DialogButton';
import { Glyph, type GlyphName } from '@components/common/Glyph';
import { ListRow } from '@components/common/ListRow';
import { useAppTheme } from '@styles/theme';
import { spacing } from '@styles/tokens';

import { ChoiceOption } from './ChoiceOption';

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
  const closeDialog = (): void => setIsOpen(false);

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={valueLabel}
        role="button"
        aria-label={`${label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
      >
        <Glyph name="chevron-right" color={colors.onSurfaceVariant} />
      </ListRow>
      <AppDialog
        isVisible={isOpen}
        title={label}
        onDismiss={closeDialog}
        actions={<DialogButton label={t('common.cancel')} onPress={closeDialog} />}
      >
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {options.map(option => (
            <ChoiceOption
              key={option.value}
              label={option.label}
              detail={option.detail}
              isSelected={option.value === value}
              onPress={() => {
                closeDialog();
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </AppDialog>
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.xl, marginBottom: -spacing.lg },
});

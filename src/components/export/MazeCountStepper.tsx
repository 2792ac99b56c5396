import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';

import { GlyphButton } from '@components/common/GlyphButton';
import { MAX_CLASS_SET_SIZE } from '@config/limits';
import type { ExportOptions } from '@domain/export/options';
import { clamp } from '@domain/geometry/clamp';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, sizes } from '@styles/tokens';

type MazeCountStepperProps = {
  options: Pick<ExportOptions, 'format' | 'mazeCount'>;
  maxCount: number;
  onChange: (mazeCount: number) => void;
  onFocus: () => void;
  disabled: boolean;
};

function getHintKey(isPdf: boolean, maxCount: number): 'pdfOnly' | 'limited' | 'hint' {
  if (!isPdf) return 'pdfOnly';
  return maxCount < MAX_CLASS_SET_SIZE ? 'limited' : 'hint';
}

/** Sets the size of a class set. The number can also be typed. */
export function MazeCountStepper({
  options: { format, mazeCount },
  maxCount,
  onChange,
  onFocus,
  disabled,
}: MazeCountStepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  // The field can be empty while the user replaces the number. The count is then 1.
  const [typedText, setTypedText] = useState<string | null>(null);
  const isPdf = format === 'pdf';
  const isEnabled = isPdf && !disabled;

  function stepCount(step: number): void {
    setTypedText(null);
    onChange(mazeCount + step);
  }

  function typeCount(text: string): void {
    const typedCount = Number(text.normalize('NFKC').replace(/\D/g, ''));
    const count = clamp(typedCount, 1, maxCount);
    setTypedText(typedCount === 0 ? '' : String(count));
    onChange(count);
  }

  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <Text variant="bodyLarge">{t('export.classSet.label')}</Text>
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {t(`export.classSet.${getHintKey(isPdf, maxCount)}`, { maxCount })}
        </Text>
      </View>
      <GlyphButton
        icon="minus-circle-outline"
        label={t('export.classSet.decrease')}
        color={colors.primary}
        disabled={!isEnabled || mazeCount <= 1}
        onPress={() => stepCount(-1)}
      />
      <TextInput
        aria-label={t('export.classSet.label')}
        value={(isPdf ? typedText : null) ?? String(mazeCount)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        editable={isEnabled}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        selectionColor={colors.inversePrimary}
        onChangeText={typeCount}
        onFocus={onFocus}
        onBlur={() => setTypedText(null)}
        style={[
          styles.count,
          {
            fontFamily: fonts.titleMedium.fontFamily,
            fontWeight: fonts.titleMedium.fontWeight,
            fontSize: fonts.titleMedium.fontSize,
            color: isEnabled ? colors.onSurface : colors.onSurfaceDisabled,
            backgroundColor: colors.surfaceVariant,
          },
        ]}
      />
      <GlyphButton
        icon="plus-circle-outline"
        label={t('export.classSet.increase')}
        color={colors.primary}
        disabled={!isEnabled || mazeCount >= maxCount}
        onPress={() => stepCount(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  count: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 0,
    borderRadius: radii.panel,
    textAlign: 'center',
  },
});

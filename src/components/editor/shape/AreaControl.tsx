import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SegmentedControl } from '@components/common/SegmentedControl';
import type { AreaMode } from '@domain/shape/types';
import { getWindowClass } from '@styles/getWindowClass';
import { spacing } from '@styles/tokens';

const AREA_MODES: AreaMode[] = ['whole', 'rect', 'lasso'];

type AreaControlProps = { value: AreaMode; onChange: (mode: AreaMode) => void };

export function AreaControl({ value, onChange }: AreaControlProps): ReactElement {
  const { t } = useTranslation();
  const windowClass = getWindowClass(useWindowDimensions());

  return (
    <View style={styles.control}>
      {windowClass !== 'short' && <Text variant="labelLarge">{t('editor.shape.area')}</Text>}
      <SegmentedControl
        label={t('editor.shape.area')}
        options={AREA_MODES.map(mode => ({ value: mode, label: t(`editor.shape.areas.${mode}`) }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.xs },
});

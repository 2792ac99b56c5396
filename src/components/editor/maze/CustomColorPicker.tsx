import { colord } from 'colord';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { DialogButton } from '@components/common/DialogButton';
import { useBackButton } from '@hooks/useBackButton';
import { radii, sizes, spacing } from '@styles/tokens';

const THUMB_SIZE = 28;

type CustomColorPickerProps = {
  title: string;
  initialColor: string;
  onChange: (color: string) => void;
  onClose: () => void;
};

/** Takes the place of the settings, so the preview stays visible while a colour is picked. */
export function CustomColorPicker({
  title,
  initialColor,
  onChange,
  onClose,
}: CustomColorPickerProps): ReactElement {
  const { t } = useTranslation();
  // Passing each new colour back in would move the hue thumb whenever the colour is a grey.
  const [openingColor] = useState(initialColor);
  useBackButton(onClose);

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" variant="titleMedium" style={styles.title}>
          {title}
        </Text>
        <DialogButton label={t('common.done')} onPress={onClose} />
      </View>
      <ColorPicker
        value={openingColor}
        thumbSize={THUMB_SIZE}
        sliderThickness={sizes.touchTarget}
        boundedThumb
        onCompleteJS={({ hex }) => onChange(colord(hex).alpha(1).toHex().toUpperCase())}
        style={styles.picker}
      >
        <Panel1
          accessibilityLabel={t('editor.style.shade')}
          accessibilityHint={t('editor.style.shadeHint')}
          style={styles.shades}
        />
        <HueSlider accessibilityLabel={t('editor.style.hue')} style={styles.hues} />
      </ColorPicker>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  picker: { flex: 1, gap: spacing.sm },
  shades: { flex: 1, height: undefined, borderRadius: radii.panel },
  hues: { borderRadius: radii.panel },
});

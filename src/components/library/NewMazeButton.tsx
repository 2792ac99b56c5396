import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@components/common/ActionButton';
import { radii, shadows, spacing } from '@styles/tokens';

type NewMazeButtonProps = { onPress: () => void };

export function NewMazeButton({ onPress }: NewMazeButtonProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.floating, { bottom: insets.bottom + spacing.lg }]}>
      <ActionButton
        icon="plus"
        label={t('library.newMaze')}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    end: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  button: { borderRadius: radii.card, paddingHorizontal: spacing.sm },
});

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@styles/theme';
import { MOTION_DURATION_MS, radii, spacing } from '@styles/tokens';

const SHEET_WIDTH = 304;

type SideSheetProps = {
  isVisible: boolean;
  /** Called for a tap on the scrim and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
};

export function SideSheet({ isVisible, onDismiss, children }: SideSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const width = SHEET_WIDTH + insets.left;
  const offset = useSharedValue(-width);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // Reanimated skips the animation when the system reduces motion.
  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : -width, { duration: MOTION_DURATION_MS }));
  }, [isVisible, offset, width]);

  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.lg,
    paddingLeft: insets.left + spacing.md,
  };

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.wrapper}
        contentContainerStyle={[styles.container, { width }]}
      >
        <Animated.View style={[styles.sheet, { backgroundColor: colors.surface }, slideStyle]}>
          <ScrollView contentContainerStyle={[styles.content, padding]}>{children}</ScrollView>
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper stretches its inner view for a `height`, but not for `flex`.
  container: { height: '100%' },
  sheet: { flex: 1, borderTopRightRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  content: { flexGrow: 1, paddingRight: spacing.md, gap: spacing.xs },
});

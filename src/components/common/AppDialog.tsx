import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { radii, sizes, spacing } from '@styles/tokens';

import { KeyboardSafeArea } from './KeyboardSafeArea';

const WINDOW_WIDTH_RATIO = 0.85;

type AppDialogProps = {
  isVisible: boolean;
  title?: string;
  /** Called for a tap on the scrim and for Android's back button. */
  onDismiss: () => void;
  /** Leaves only Android's back button to call `onDismiss`. */
  shouldIgnoreScrim?: boolean;
  children: ReactNode;
  /** `DialogButton`s, shown in a row below the scrolling content. */
  actions?: ReactNode;
};

export function AppDialog({
  isVisible,
  title,
  onDismiss,
  shouldIgnoreScrim = false,
  children,
  actions,
}: AppDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // On iOS, Paper gives `width` and the background to an outer view, and `maxWidth` to an inner one.
  const width = Math.min(useWindowDimensions().width * WINDOW_WIDTH_RATIO, sizes.maxDialogWidth);

  return (
    <Portal>
      <KeyboardSafeArea>
        <Modal
          visible={isVisible}
          dismissable={!shouldIgnoreScrim}
          dismissableBackButton
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.close')}
          style={styles.wrapper}
          contentContainerStyle={[styles.dialog, { width, backgroundColor: colors.surface }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {title !== undefined && (
              <Text role="heading" variant="titleLarge">
                {title}
              </Text>
            )}
            {children}
          </ScrollView>
          {actions !== undefined && <View style={styles.actions}>{actions}</View>}
        </Modal>
      </KeyboardSafeArea>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingVertical: spacing.lg },
  // On iOS, a lower `maxHeight` would be a share of the dialog's own height and cut off its content.
  dialog: { maxHeight: '100%', alignSelf: 'center', borderRadius: radii.sheet },
  content: { padding: spacing.xl, gap: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});

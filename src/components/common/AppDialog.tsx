import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { radii, sizes, spacing } from '@styles/tokens';

import { KeyboardSafeArea } from './KeyboardSafeArea';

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

  return (
    <Portal>
      <KeyboardSafeArea>
        <Modal
          visible={isVisible}
          dismissable={!shouldIgnoreScrim}
          dismissableBackButton
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.close')}
          contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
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
  dialog: {
    width: '85%',
    maxWidth: sizes.maxDialogWidth,
    maxHeight: '92%',
    alignSelf: 'center',
    borderRadius: radii.sheet,
  },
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

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardShown } from '@hooks/useIsKeyboardShown';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';
import { radii, sizes, spacing } from '@styles/tokens';

import { GlyphButton } from './GlyphButton';
import { KeyboardSafeArea } from './KeyboardSafeArea';

type BottomSheetProps = {
  isVisible: boolean;
  title: string;
  /** Called for the close button, a tap on the scrim and Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
};

export function BottomSheet({
  isVisible,
  title,
  onDismiss,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  // On iOS, Paper gives `width` and the background to an outer view, and `maxWidth` to an inner one.
  const width = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  // The keyboard covers the home bar.
  const paddingBottom = spacing.lg + (useIsKeyboardShown() ? 0 : insets.bottom);

  return (
    <Portal>
      <KeyboardSafeArea>
        <Modal
          visible={isVisible}
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.close')}
          style={[styles.wrapper, { marginTop: insets.top + spacing.lg }]}
          contentContainerStyle={[
            styles.sheet,
            { width, paddingBottom, backgroundColor: colors.surface },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="titleLarge" numberOfLines={2} style={layoutStyles.fill}>
              {title}
            </Text>
            <GlyphButton icon="close" label={t('common.close')} onPress={onDismiss} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.section, footer !== undefined && styles.aboveFooter]}
          >
            {children}
          </ScrollView>
          {footer !== undefined && (
            <View style={[styles.section, styles.footer, { borderColor: colors.outlineVariant }]}>
              {footer}
            </View>
          )}
        </Modal>
      </KeyboardSafeArea>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    maxHeight: '100%',
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
  },
  section: { paddingHorizontal: spacing.lg, gap: spacing.md },
  aboveFooter: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
});

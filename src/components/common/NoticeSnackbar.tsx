import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';

import { useAnnouncement } from '@hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { noticeDismissed, selectNotice } from '@store/slices/noticeSlice';
import { useAppTheme } from '@styles/theme';
import { radii, sizes, spacing } from '@styles/tokens';

import { GlyphButton } from './GlyphButton';

const NOTICE_DURATION_MS = 6000;

export function NoticeSnackbar(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // On iOS, Paper gives `width` and the background to an outer view, and `maxWidth` to an inner one.
  const width = Math.min(useWindowDimensions().width - 2 * spacing.lg, sizes.maxContentWidth);
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);
  const message = notice && t(notice.key, { replace: notice.values });
  const dismissNotice = (): void => void dispatch(noticeDismissed());
  useAnnouncement(message);

  if (message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={NOTICE_DURATION_MS}
      onDismiss={dismissNotice}
      contentStyle={styles.content}
      wrapperStyle={styles.wrapper}
      style={[styles.snackbar, { width }]}
    >
      {/* The Snackbar's own close button is smaller than a touch target. */}
      <View style={styles.row}>
        <Text variant="bodyMedium" style={[styles.message, { color: colors.inverseOnSurface }]}>
          {message}
        </Text>
        <GlyphButton
          icon="close"
          label={t('common.close')}
          color={colors.inverseOnSurface}
          onPress={dismissNotice}
        />
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears the main buttons at the bottom of each screen.
  wrapper: { bottom: sizes.button + spacing.xl, alignItems: 'center' },
  snackbar: { borderRadius: radii.panel },
  content: { marginHorizontal: 0, marginVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.lg },
  message: { flex: 1, paddingVertical: spacing.md },
});

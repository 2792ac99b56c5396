import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { noticeDismissed, selectNotice } from '@store/slices/noticeSlice';
import { radii, sizes, spacing } from '@styles/tokens';

const NOTICE_DURATION_MS = 6000;

export function NoticeSnackbar(): ReactElement | null {
  const { t } = useTranslation();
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
      onIconPress={dismissNotice}
      iconAccessibilityLabel={t('common.close')}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears the main buttons at the bottom of each screen.
  wrapper: { bottom: sizes.button + spacing.xl, alignItems: 'center' },
  snackbar: { width: '92%', maxWidth: sizes.maxContentWidth, borderRadius: radii.panel },
});

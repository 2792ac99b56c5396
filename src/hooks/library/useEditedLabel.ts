import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/ja';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function getStartOfToday(): number {
  return dayjs().startOf('day').valueOf();
}

/** Returns a label such as "Edited today". It updates when the app resumes on a later day. */
export function useEditedLabel(updatedAt: string): string {
  const { t, i18n } = useTranslation();
  const today = dayjs(useSyncExternalStore(subscribeToAppState, getStartOfToday));
  const date = dayjs(updatedAt).locale(i18n.language);

  if (date.isSame(today, 'day')) return t('library.card.editedToday');
  if (date.isSame(today.subtract(1, 'day'), 'day')) return t('library.card.editedYesterday');

  const format = date.isSame(today, 'year') ? 'dateFormat' : 'dateWithYearFormat';
  return t('library.card.editedOn', { date: date.format(t(`library.card.${format}`)) });
}

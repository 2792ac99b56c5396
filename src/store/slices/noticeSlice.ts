import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TranslationKey } from '@i18n/createI18n';

/** A short message for the snackbar. `values` fills the placeholders of the translation. */
export type Notice = { key: TranslationKey; values?: Record<string, string | number> };

const initialState: { current: Notice | null } = { current: null };

export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    noticeShown: (_state, action: PayloadAction<Notice>) => ({ current: action.payload }),
    noticeDismissed: () => initialState,
  },
  selectors: {
    selectNotice: state => state.current,
  },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
export const { selectNotice } = noticeSlice.selectors;

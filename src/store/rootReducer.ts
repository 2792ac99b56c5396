import { combineSlices } from '@reduxjs/toolkit';

import { adRewardSlice } from './slices/adRewardSlice';
import { autosaveSlice } from './slices/autosaveSlice';
import { editorHistorySlice } from './slices/editorHistorySlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { exportLedgerSlice } from './slices/exportLedgerSlice';
import { noticeSlice } from './slices/noticeSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { projectsSlice } from './slices/projectsSlice';

export const rootReducer = combineSlices(
  adRewardSlice,
  autosaveSlice,
  editorHistorySlice,
  entitlementSlice,
  exportLedgerSlice,
  noticeSlice,
  preferencesSlice,
  projectsSlice
);

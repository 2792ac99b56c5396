import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ExportLedger } from '@domain/export/records';
import { appRecordsRestored } from '@store/appRecordsRestored';

const initialState: ExportLedger = { day: '1970-01-01', exportsToday: 0 };

export const exportLedgerSlice = createSlice({
  name: 'exportLedger',
  initialState,
  reducers: {
    exportCounted: (state, { payload: { day } }: PayloadAction<{ day: string }>) => ({
      day,
      exportsToday: state.day === day ? state.exportsToday + 1 : 1,
    }),
  },
  extraReducers: builder =>
    builder.addCase(appRecordsRestored, (state, action) => action.payload.exportLedger ?? state),
  selectors: {
    selectExportLedger: state => state,
  },
});

export const { exportCounted } = exportLedgerSlice.actions;
export const { selectExportLedger } = exportLedgerSlice.selectors;

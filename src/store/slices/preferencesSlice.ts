import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createPreferences } from '@domain/preferences/createPreferences';
import type { Preferences } from '@domain/preferences/types';
import { appRecordsRestored } from '@store/appRecordsRestored';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: createPreferences(null),
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(appRecordsRestored, (state, action) => action.payload.preferences ?? state),
  selectors: {
    selectPreferences: state => state,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;

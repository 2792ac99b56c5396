import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '@domain/export/records';
import { appRecordsRestored } from '@store/appRecordsRestored';

const initialState: Entitlement = { adsRemoved: false, transactionId: null, verifiedAt: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementVerified: (_state, action: PayloadAction<Entitlement>) => action.payload,
  },
  extraReducers: builder =>
    builder.addCase(appRecordsRestored, (state, action) => action.payload.entitlement ?? state),
  selectors: {
    selectAdsRemoved: state => state.adsRemoved,
  },
});

export const { entitlementVerified } = entitlementSlice.actions;
export const { selectAdsRemoved } = entitlementSlice.selectors;

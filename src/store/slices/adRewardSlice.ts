import { createSlice } from '@reduxjs/toolkit';

import { rootReducer } from '@store/rootReducer';

/** A completed ad pays for one export. The reward outlives the Export sheet until one is counted. */
const adRewardSlice = createSlice({
  name: 'adReward',
  initialState: { isEarned: false },
  reducers: {
    adRewardEarned: () => ({ isEarned: true }),
    adRewardSpent: () => ({ isEarned: false }),
  },
});

export const { adRewardEarned, adRewardSpent } = adRewardSlice.actions;

export const selectHasAdReward = rootReducer
  .inject(adRewardSlice)
  .selector(state => state.adReward.isEarned);

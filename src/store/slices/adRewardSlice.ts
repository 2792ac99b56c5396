import { createSlice } from '@reduxjs/toolkit';

/** A completed ad pays for one export. The reward outlives the Export sheet until one is counted. */
export const adRewardSlice = createSlice({
  name: 'adReward',
  initialState: { isEarned: false },
  reducers: {
    adRewardEarned: () => ({ isEarned: true }),
    adRewardSpent: () => ({ isEarned: false }),
  },
  selectors: {
    selectHasAdReward: state => state.isEarned,
  },
});

export const { adRewardEarned, adRewardSpent } = adRewardSlice.actions;
export const { selectHasAdReward } = adRewardSlice.selectors;

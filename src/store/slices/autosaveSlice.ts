import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WriteFailure } from '@storage/getWriteFailure';

import { draftStarted, projectDeleted, projectEdited } from './projectsSlice';

/** Each field is keyed by project id. */
type AutosaveState = {
  /** New projects that have never been saved. The Library does not list them. */
  drafts: Record<string, true>;
  /** Projects with an edit that no running or completed write contains. */
  unsaved: Record<string, true>;
  failures: Record<string, WriteFailure>;
};

const initialState: AutosaveState = { drafts: {}, unsaved: {}, failures: {} };

export const autosaveSlice = createSlice({
  name: 'autosave',
  initialState,
  reducers: {
    saveStarted: (state, { payload: id }: PayloadAction<string>) => {
      delete state.drafts[id];
      delete state.unsaved[id];
    },
    saveSucceeded: (state, { payload: id }: PayloadAction<string>) => {
      delete state.failures[id];
    },
    saveFailed: (state, { payload }: PayloadAction<{ id: string; failure: WriteFailure }>) => {
      state.unsaved[payload.id] = true;
      state.failures[payload.id] = payload.failure;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(draftStarted, (state, { payload: { id } }) => {
        state.drafts[id] = true;
      })
      .addCase(projectEdited, (state, { payload: { id } }) => {
        state.unsaved[id] = true;
      })
      .addCase(projectDeleted, (state, { payload: id }) => {
        delete state.unsaved[id];
        delete state.failures[id];
      }),
  selectors: {
    selectDrafts: state => state.drafts,
    selectUnsaved: state => state.unsaved,
    selectSaveFailure: (state): WriteFailure | undefined => Object.values(state.failures)[0],
  },
});

export const { saveStarted, saveSucceeded, saveFailed } = autosaveSlice.actions;
export const { selectDrafts, selectUnsaved, selectSaveFailure } = autosaveSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Drawing } from '@domain/project/drawing';

/**
 * The undo history of the project that was last opened in the Editor. It outlasts the Editor, so
 * that a Clear followed by Back can still be undone. It is not stored.
 */
type EditorHistory = {
  projectId: string | null;
  undoStack: Partial<Drawing>[];
  redoStack: Partial<Drawing>[];
  previousSeeds: number[];
};

const initialState: EditorHistory = {
  projectId: null,
  undoStack: [],
  redoStack: [],
  previousSeeds: [],
};

// The payload of each edit is the value that it replaces.
export const editorHistorySlice = createSlice({
  name: 'editorHistory',
  initialState,
  reducers: {
    drawingEdited: (state, action: PayloadAction<Partial<Drawing>>) => {
      state.undoStack.push(action.payload);
      state.redoStack = [];
    },
    drawingUndone: (state, action: PayloadAction<Partial<Drawing>>) => {
      state.undoStack.pop();
      state.redoStack.push(action.payload);
    },
    drawingRedone: (state, action: PayloadAction<Partial<Drawing>>) => {
      state.redoStack.pop();
      state.undoStack.push(action.payload);
    },
    seedReplaced: (state, action: PayloadAction<number>) => {
      state.previousSeeds.push(action.payload);
    },
    seedRestored: state => {
      state.previousSeeds.pop();
    },
    editorOpened: (state, { payload: projectId }: PayloadAction<string>) =>
      state.projectId === projectId ? state : { ...initialState, projectId },
  },
  selectors: {
    selectUndoTarget: state => state.undoStack.at(-1),
    selectRedoTarget: state => state.redoStack.at(-1),
    selectPreviousSeed: state => state.previousSeeds.at(-1),
  },
});

export const {
  drawingEdited,
  drawingUndone,
  drawingRedone,
  seedReplaced,
  seedRestored,
  editorOpened,
} = editorHistorySlice.actions;
export const { selectUndoTarget, selectRedoTarget, selectPreviousSeed } =
  editorHistorySlice.selectors;

import type {
  Store,
  TypedStartListening,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Limit } from 'p-limit';

import type { Services } from '@services/types';
import type { AppRecordRepository } from '@storage/createAppRecordRepository';
import type { ProjectRepository } from '@storage/createProjectRepository';

import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;
export type ThunkExtra = {
  services: Services;
  projectRepository: ProjectRepository;
  appRecordRepository: AppRecordRepository;
  enqueueThumbnail: Limit;
};
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

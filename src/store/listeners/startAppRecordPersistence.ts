import type { AppRecords } from '@storage/createAppRecordRepository';
import { getWriteFailure } from '@storage/getWriteFailure';
import { appRecordsRestored } from '@store/appRecordsRestored';
import { noticeShown } from '@store/slices/noticeSlice';
import type { StartListening } from '@store/types';

/** Each is the name of a slice and the key of its record. */
const PERSISTED_SLICES: (keyof AppRecords)[] = ['preferences', 'exportLedger', 'entitlement'];

export function startAppRecordPersistence(startListening: StartListening): void {
  for (const key of PERSISTED_SLICES) {
    startListening({
      predicate: (action, state, previousState) =>
        state[key] !== previousState[key] && !appRecordsRestored.match(action),
      effect: async (_action, { dispatch, getState, extra }) => {
        try {
          await extra.appRecordRepository.write(key, getState()[key]);
        } catch (error) {
          dispatch(noticeShown({ key: `library.failure.appRecord.${getWriteFailure(error)}` }));
        }
      },
    });
  }
}

import { createAction } from '@reduxjs/toolkit';

import type { AppRecords } from '@storage/createAppRecordRepository';

/** The records found at launch. A slice whose record is undefined keeps its defaults. */
export const appRecordsRestored = createAction<Partial<AppRecords>>('appRecords/restored');

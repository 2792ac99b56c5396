import createLimiter from 'p-limit';
import type { z } from 'zod';

import type { Entitlement, ExportLedger } from '@domain/export/records';
import type { Preferences } from '@domain/preferences/types';
import type { KeyValueStore } from '@services/keyValueStore/KeyValueStore';

import { readRecord, writeRecord } from './records';
import { entitlementSchema, exportLedgerSchema, preferencesSchema } from './schemas';

/** The records that exist once per installation, by key. */
export type AppRecords = {
  preferences: Preferences;
  exportLedger: ExportLedger;
  entitlement: Entitlement;
};

export interface AppRecordRepository {
  /** Never rejects. A record that is absent, unreadable or from a newer version is undefined. */
  readAll(): Promise<Partial<AppRecords>>;
  /** Writes take effect in the order of the calls. */
  write<Key extends keyof AppRecords>(key: Key, value: AppRecords[Key]): Promise<void>;
}

export function createAppRecordRepository(keyValueStore: KeyValueStore): AppRecordRepository {
  const enqueue = createLimiter(1);

  async function readValue<Value>(
    key: keyof AppRecords,
    schema: z.ZodType<Value>
  ): Promise<Value | undefined> {
    const result = await readRecord(keyValueStore, key, schema);
    return result.status === 'valid' ? result.value : undefined;
  }

  async function hasNewerEntitlement(): Promise<boolean> {
    const { status } = await readRecord(keyValueStore, 'entitlement', entitlementSchema);
    return status === 'newer';
  }

  return {
    async readAll() {
      const [preferences, exportLedger, entitlement] = await Promise.all([
        readValue('preferences', preferencesSchema),
        readValue('exportLedger', exportLedgerSchema),
        readValue('entitlement', entitlementSchema),
      ]);
      return { preferences, exportLedger, entitlement };
    },

    write: (key, value) =>
      enqueue(async () => {
        // Every launch verifies and writes the entitlement. The other records need a user action.
        if (key === 'entitlement' && (await hasNewerEntitlement())) return;
        await writeRecord(keyValueStore, key, value);
      }),
  };
}

import { z } from 'zod';

import type { KeyValueStore } from '@services/keyValueStore/KeyValueStore';

import { SCHEMA_VERSION } from './schemas';

/** `unreadable` covers a failed read, malformed JSON and a value that its schema rejects. */
export type ReadResult<Value> =
  { status: 'valid'; value: Value } | { status: 'absent' | 'unreadable' | 'newer' };

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

/** Never rejects. Uses `getItem`, because on Android one oversized row fails a whole `multiGet`. */
export async function readRecord<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>
): Promise<ReadResult<Value>> {
  try {
    const text = await keyValueStore.getItem(key);
    if (text === null) return { status: 'absent' };

    const json: unknown = JSON.parse(text);
    if (versionSchema.parse(json).schemaVersion > SCHEMA_VERSION) return { status: 'newer' };
    return { status: 'valid', value: schema.parse(json) };
  } catch {
    return { status: 'unreadable' };
  }
}

export function writeRecord(
  keyValueStore: KeyValueStore,
  key: string,
  value: object
): Promise<void> {
  return keyValueStore.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value }));
}

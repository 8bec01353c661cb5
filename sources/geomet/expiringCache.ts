/**
 * Validated values with a lifetime, kept in `store` and in memory. The copy in memory prevents
 * repeated downloads while the store is failing. No method rejects.
 */
import * as v from 'valibot';

import { parseJson } from '@/core/schema';
import type { KeyValueStore } from '@/core/storage';
import type { Clock, Timestamp } from '@/core/time';

import { isRecent } from '../cooldown';

interface CacheEntry<TValue> {
  createdAt: Timestamp;
  value: TValue;
}

export function createExpiringCache<TValue>(
  store: KeyValueStore,
  clock: Clock,
  options: { keyPrefix: string; lifetimeMs: number; schema: v.GenericSchema<unknown, TValue> },
) {
  const { keyPrefix, lifetimeMs, schema } = options;
  const EntrySchema = v.object({ createdAt: v.number(), value: schema });
  const memory = new Map<string, string>();

  async function readEntry(key: string): Promise<CacheEntry<TValue> | undefined> {
    const json = memory.get(key) ?? (await store.getItem(key).catch(() => null));
    const entry = parseJson(EntrySchema, json);
    return entry && isRecent(entry.createdAt, clock.now(), lifetimeMs) ? entry : undefined;
  }

  async function removeExpiredEntries(): Promise<void> {
    const storedKeys = await store.getAllKeys().catch(() => []);
    for (const key of new Set([...memory.keys(), ...storedKeys])) {
      if (!key.startsWith(keyPrefix) || (await readEntry(key))) continue;
      memory.delete(key);
      await store.removeItem(key).catch(() => {});
    }
  }

  return {
    getEntry: (id: string) => readEntry(keyPrefix + id),

    async setEntry(id: string, entry: CacheEntry<TValue>): Promise<void> {
      const json = JSON.stringify(entry);
      memory.set(keyPrefix + id, json);
      await store.setItem(keyPrefix + id, json).catch(() => {});
      await removeExpiredEntries();
    },
  };
}

import pLimit from "p-limit";
import { z } from "zod";

import { STORAGE_KEY_PREFIX, parseRecord, serializeRecord } from "@/db/storageFormat";
import { timestampSchema } from "@/types/common";
import type { KeyValueStorage } from "@/types/services";
import type { CachedList } from "@/types/sources";

export interface ListStore<TEntry> {
  /** Returns the list in memory without waiting for storage. */
  getLoadedList: () => CachedList<TEntry> | undefined;
  /** Never rejects: a list that cannot be read is missing. */
  readList: () => Promise<CachedList<TEntry> | undefined>;
  /** Never rejects: a list that cannot be stored is served from memory until the app exits. */
  writeList: (list: CachedList<TEntry>) => Promise<CachedList<TEntry>>;
  deleteList: () => Promise<void>;
}

/**
 * One list in memory, backed by one storage key. Operations run in call order. Unlike a
 * RecordStore it writes without reading first, so it can replace a value that Android cannot read.
 */
export function createListStore<TEntry>(
  storage: KeyValueStorage,
  name: string,
  entrySchema: z.ZodType<TEntry>,
): ListStore<TEntry> {
  const key = STORAGE_KEY_PREFIX + name;
  const listSchema = z.object({ entries: z.array(entrySchema).min(1), fetchedAt: timestampSchema });
  const enqueue = pLimit(1);
  let loadedList: CachedList<TEntry> | undefined;

  return {
    getLoadedList: () => loadedList,
    readList: () =>
      enqueue(async () => {
        loadedList ??= parseRecord(await storage.getItem(key).catch(() => null), listSchema);
        return loadedList;
      }),
    writeList: (list) =>
      enqueue(async () => {
        const value = serializeRecord(list);
        // Memory holds the stored form, so the list is identical after a relaunch.
        loadedList = parseRecord(value, listSchema) ?? list;
        await storage.setItem(key, value).catch(() => undefined);
        return loadedList;
      }),
    deleteList: () =>
      enqueue(async () => {
        loadedList = undefined;
        await storage.multiRemove([key]);
      }),
  };
}

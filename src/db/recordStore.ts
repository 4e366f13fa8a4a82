import pLimit from "p-limit";
import type { z } from "zod";

import type { KeyValueStorage } from "@/types/services";

import { STORAGE_KEY_PREFIX, parseRecord, serializeRecord } from "./storageFormat";

/** One record under one key. Operations run in call order, and reject when the storage does. */
export interface RecordStore<TData> {
  readRecord(): Promise<TData>;
  updateRecord(updater: (current: TData) => TData): Promise<TData>;
  deleteRecord(): Promise<void>;
}

interface RecordDefinition<TData> {
  name: string;
  schema: z.ZodType<TData>;
  /** Stands for a missing or corrupt record. */
  defaultValue: TData;
}

export function createRecordStore<TData>(
  storage: KeyValueStorage,
  { name, schema, defaultValue }: RecordDefinition<TData>,
): RecordStore<TData> {
  const key = STORAGE_KEY_PREFIX + name;
  const enqueue = pLimit(1);

  async function loadRecord(): Promise<TData> {
    return parseRecord(await storage.getItem(key), schema) ?? defaultValue;
  }

  return {
    readRecord: () => enqueue(loadRecord),
    updateRecord: (updater) =>
      enqueue(async () => {
        const updated = updater(await loadRecord());
        await storage.setItem(key, serializeRecord(updated));
        return updated;
      }),
    deleteRecord: () => enqueue(() => storage.multiRemove([key])),
  };
}

import pLimit from "p-limit";

import { lookupSchema } from "@/types/lookup";
import type { Lookup } from "@/types/lookup";
import type { KeyValueStorage } from "@/types/services";
import { SOURCE_IDS } from "@/types/sources";
import { createEmitter } from "@/utils/createEmitter";
import type { Emitter } from "@/utils/createEmitter";

import { STORAGE_KEY_PREFIX, parseRecord, serializeRecord } from "./storageFormat";

const KEY_PREFIX = `${STORAGE_KEY_PREFIX}lookup/`;
/** Small enough to parse within a frame. Other operations run between batches. */
const READ_BATCH_SIZE = 25;

export interface LookupRepository {
  getLookup(id: string): Promise<Lookup | undefined>;
  /** Newest first. */
  listLookups(): Promise<Lookup[]>;
  insertLookup(lookup: Lookup): Promise<void>;
  /** Undoes a deletion. */
  restoreLookup(lookup: Lookup): Promise<void>;
  /** Updates run one at a time, each on the latest value. A deleted `id` is ignored. */
  updateLookup(id: string, updater: (current: Lookup) => Lookup): Promise<void>;
  /** Rejects, and keeps the lookups, when the storage does. */
  deleteLookups(ids: readonly string[]): Promise<void>;
  /** Reports the IDs of changed lookups. */
  subscribe: Emitter<readonly string[]>["subscribe"];
}

/**
 * Stores each lookup whole under one key, so no write can leave one half-updated. A lookup whose
 * write fails stays readable in memory, so that a full disk does not block a result; the failure
 * goes to `onWriteError`.
 */
export function createLookupRepository(
  storage: KeyValueStorage,
  onWriteError: () => void,
): LookupRepository {
  const loadedLookups = new Map<string, Lookup>();
  const enqueue = pLimit(1);
  const changes = createEmitter<readonly string[]>();
  let isFullyLoaded = false;

  async function loadLookups(ids: readonly string[]): Promise<void> {
    const keys = ids.filter((id) => !loadedLookups.has(id)).map(toKey);
    if (keys.length === 0) return;
    for (const [, value] of await storage.multiGet(keys)) {
      const lookup = parseRecord(value, lookupSchema);
      // A running lookup is always in memory, so nothing will answer a stored pending source.
      if (lookup) loadedLookups.set(lookup.id, failPendingSources(lookup));
    }
  }

  async function loadAllLookups(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const ids = keys.map((key) => key.slice(KEY_PREFIX.length));
    for (let start = 0; start < ids.length; start += READ_BATCH_SIZE) {
      await enqueue(loadLookups, ids.slice(start, start + READ_BATCH_SIZE));
    }
    isFullyLoaded = true;
  }

  async function readLookup(id: string): Promise<Lookup | undefined> {
    await loadLookups([id]);
    return loadedLookups.get(id);
  }

  async function writeLookup(lookup: Lookup): Promise<void> {
    loadedLookups.set(lookup.id, lookup);
    changes.emit([lookup.id]);
    await storage.setItem(toKey(lookup.id), serializeRecord(lookup)).catch(onWriteError);
  }

  return {
    getLookup: async (id) => loadedLookups.get(id) ?? enqueue(readLookup, id),
    listLookups: async () => {
      if (!isFullyLoaded) await loadAllLookups();
      return [...loadedLookups.values()].reverse().sort(compareNewestFirst);
    },
    insertLookup: (lookup) => enqueue(writeLookup, lookup),
    restoreLookup: (lookup) => enqueue(writeLookup, failPendingSources(lookup)),
    updateLookup: (id, updater) =>
      enqueue(async () => {
        const current = await readLookup(id);
        if (current) await writeLookup(updater(current));
      }),
    deleteLookups: (ids) =>
      enqueue(async () => {
        // AsyncStorage rejects an empty key list.
        if (ids.length === 0) return;
        await storage.multiRemove(ids.map(toKey));
        ids.forEach((id) => loadedLookups.delete(id));
        changes.emit(ids);
      }),
    subscribe: changes.subscribe,
  };
}

function toKey(id: string): string {
  return KEY_PREFIX + id;
}

/** UTC timestamps sort as strings. */
function compareNewestFirst(first: Lookup, second: Lookup): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt > second.createdAt ? -1 : 1;
}

function failPendingSources(lookup: Lookup): Lookup {
  const sourceStatuses = { ...lookup.sourceStatuses };
  for (const sourceId of SOURCE_IDS) {
    const { state, fetchedAt } = sourceStatuses[sourceId];
    if (state === "pending") {
      sourceStatuses[sourceId] = { state: "error", reason: "interrupted", fetchedAt };
    }
  }
  return { ...lookup, sourceStatuses };
}

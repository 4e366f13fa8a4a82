import { parseRecord, serializeRecord } from "@/db/storageFormat";
import type { KeyValueStorage } from "@/types/services";

import { createDevSettingsStore, devSettingsSchema } from "./devSettings";
import type { DevSettings, DevSettingsStore } from "./devSettings";

const STORAGE_KEY = "dev/settings";

export function writeDevSettings(
  storage: KeyValueStorage,
  settings: Partial<DevSettings>,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, serializeRecord(settings));
}

/** Returns a store whose settings survive a restart. */
export async function loadDevSettingsStore(storage: KeyValueStorage): Promise<DevSettingsStore> {
  const stored = parseRecord(await storage.getItem(STORAGE_KEY), devSettingsSchema.partial());
  const store = createDevSettingsStore(stored);
  store.subscribe(() => void writeDevSettings(storage, store.getSettings()));
  return store;
}

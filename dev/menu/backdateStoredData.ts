import { subDays } from "date-fns/subDays";

import type { KeyValueStorage } from "@/types/services";

const TIMESTAMP_PATTERN = /\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z/g;

/** Moves every stored timestamp back by `dayCount` days. A running app must then be restarted. */
export async function backdateStoredData(
  storage: KeyValueStorage,
  dayCount: number,
): Promise<void> {
  const backdateTimestamp = (timestamp: string): string =>
    subDays(timestamp, dayCount).toISOString();
  for (const [key, value] of await storage.multiGet(await storage.getAllKeys())) {
    if (value) await storage.setItem(key, value.replace(TIMESTAMP_PATTERN, backdateTimestamp));
  }
}

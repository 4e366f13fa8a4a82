import { subDays } from "date-fns/subDays";

import type { LookupRepository } from "@/db/lookupRepository";

const MAX_UNSAVED_AGE_DAYS = 30;
const MAX_UNSAVED_COUNT = 200;

/** Deletes the unsaved lookups that are too old or too many. Saved lookups are never pruned. */
export async function pruneLookups(lookups: LookupRepository, now: Date): Promise<void> {
  const oldestKeptAt = subDays(now, MAX_UNSAVED_AGE_DAYS).toISOString();
  const expiredLookups = (await lookups.listLookups())
    .filter(({ saved }) => !saved)
    .filter(({ createdAt }, index) => index >= MAX_UNSAVED_COUNT || createdAt < oldestKeptAt);
  await lookups.deleteLookups(expiredLookups.map(({ id }) => id));
}

import { startOfDay } from "date-fns/startOfDay";

import { normalizeText } from "@/matching/normalizeText";
import type { Lookup } from "@/types/lookup";

import type { TypedQueryKind } from "./parseQuery";

const MAX_RECENT_QUERY_COUNT = 5;

export interface DayGroup {
  /** Local midnight, as a UTC timestamp. */
  dayStart: string;
  data: Lookup[];
}

export interface RecentQuery {
  kind: TypedQueryKind;
  query: string;
}

/** `lookups` must be sorted newest first. */
export function groupByDay(lookups: readonly Lookup[]): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const lookup of lookups) {
    const lastGroup = groups.at(-1);
    if (lastGroup && lookup.createdAt >= lastGroup.dayStart) lastGroup.data.push(lookup);
    else groups.push({ dayStart: startOfDay(lookup.createdAt).toISOString(), data: [lookup] });
  }
  return groups;
}

/** Returns the first distinct names and ingredient texts in `lookups`. */
export function getRecentQueries(lookups: readonly Lookup[]): RecentQuery[] {
  const queriesByKey = new Map<string, RecentQuery>();
  for (const { kind, query } of lookups) {
    if (queriesByKey.size === MAX_RECENT_QUERY_COUNT) break;
    if (kind === "barcode") continue;
    const key = `${kind}/${normalizeText(query)}`;
    if (!queriesByKey.has(key)) queriesByKey.set(key, { kind, query });
  }
  return [...queriesByKey.values()];
}

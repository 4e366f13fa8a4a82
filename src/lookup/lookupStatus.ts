import type { Lookup, LookupStatus } from "@/types/lookup";
import { SOURCE_IDS } from "@/types/sources";
import type { SourceId, SourceState, SourceStatus } from "@/types/sources";

export function isFailedState(state: SourceState): boolean {
  return state === "error" || state === "timeout";
}

/** True when the source failed, or a list answered from its cache because the phone was offline. */
export function wasUnreachable({ state, reason }: SourceStatus): boolean {
  return reason === "offline" || isFailedState(state);
}

export function getFailedSourceIds(
  lookup: Lookup,
  sourceIds: readonly SourceId[] = SOURCE_IDS,
): SourceId[] {
  return sourceIds.filter((sourceId) => isFailedState(lookup.sourceStatuses[sourceId].state));
}

export function hasPendingSource(
  lookup: Lookup,
  sourceIds: readonly SourceId[] = SOURCE_IDS,
): boolean {
  return sourceIds.some((sourceId) => lookup.sourceStatuses[sourceId].state === "pending");
}

export function getLookupStatus(lookup: Lookup): LookupStatus {
  if (hasPendingSource(lookup)) return "pending";
  const failedCount = getFailedSourceIds(lookup).length;
  if (failedCount === 0) return "complete";
  return failedCount === SOURCE_IDS.length ? "failed" : "partial";
}

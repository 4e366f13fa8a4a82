import type { Lookup } from "@/types/lookup";

import { hasPendingSource } from "./lookupStatus";
import { needsProductSelection } from "./products";

const LOOKUPS_PER_INTERSTITIAL = 5;

/** A slot that answers later than this would interrupt the user's reading, and is ignored. */
export const INTERSTITIAL_TIMEOUT_MS = 2000;

export function hasRecallCard(lookup: Lookup): boolean {
  return (lookup.listMatches.recall?.signals.length ?? 0) > 0;
}

/** A pending source or product selection may still bring a recall card. */
export function isInterstitialDue(lookup: Lookup, lookupsSinceAd: number): boolean {
  return (
    lookupsSinceAd >= LOOKUPS_PER_INTERSTITIAL &&
    !hasPendingSource(lookup) &&
    !needsProductSelection(lookup)
  );
}

import { differenceInHours } from "date-fns/differenceInHours";

import { STALE_AFTER_HOURS } from "@/constants/limits";

/** The difference is absolute, so data dated in the future by a wrong clock is stale too. */
export function isStale(timestamp: string, now: Date): boolean {
  return Math.abs(differenceInHours(now, timestamp)) >= STALE_AFTER_HOURS;
}

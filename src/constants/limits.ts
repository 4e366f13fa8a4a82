export const SOURCE_TIMEOUT_MS = 10_000;

/** The age after which a cached list is refreshed and a lookup is outdated. */
export const STALE_AFTER_HOURS = 24;

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 2000;

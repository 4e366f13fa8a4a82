import { removeDuplicates } from "../removeDuplicates";
import { SourceError, toSourceError } from "../SourceError";
import { parseRows } from "../validators/parseRows";
import type { Endpoint, Gateway, RequestOptions } from "./gateway";

/** `records` is complete only if there is no `error`; otherwise it holds what did arrive. */
export interface FetchResult<TRecord> {
  records: TRecord[];
  error?: SourceError;
}

async function fetchRows(
  gateway: Gateway,
  endpoint: Endpoint<unknown>,
  options: RequestOptions,
): Promise<FetchResult<unknown>> {
  const { name, pageSize, maxPageCount } = endpoint;
  const maxRowCount = pageSize * maxPageCount;
  const rows: unknown[] = [];
  let minRowCount = 0;

  try {
    for (let pageNumber = 1; ; pageNumber++) {
      const page = await gateway.fetchPage(endpoint, pageNumber, options);
      rows.push(...page.rows);
      minRowCount = Math.max(minRowCount, page.minTotalRowCount);
      if (!page.hasNextPage) break;
      if (pageNumber === maxPageCount || minRowCount > maxRowCount) {
        throw new SourceError(`${name} exceeded maxRowCount=${maxRowCount}`, "truncated");
      }
    }
    if (rows.length < minRowCount) {
      throw new SourceError(`${name} returned ${rows.length} of at least ${minRowCount} rows`);
    }
    return { records: rows };
  } catch (error) {
    return { records: rows, error: toSourceError(error) };
  }
}

/** Fetches every page and validates the rows. Never rejects. */
export async function fetchRecords<TRecord>(
  gateway: Gateway,
  endpoint: Endpoint<TRecord>,
  options: RequestOptions,
): Promise<FetchResult<TRecord>> {
  const { records: rows, error } = await fetchRows(gateway, endpoint, options);
  const { records: parsedRecords, malformedRowCount } = parseRows(rows, endpoint.rowSchema);
  const records = removeDuplicates(parsedRecords);

  const maxMalformedRowCount = endpoint.requiresEveryRow ? 0 : rows.length / 2;
  if (malformedRowCount > maxMalformedRowCount) {
    const message = `${endpoint.name} returned ${malformedRowCount} malformed rows of ${rows.length}`;
    return { records, error: new SourceError(message) };
  }
  return { records, error };
}

/** Concatenates the records and keeps the first error. */
export function mergeResults<TRecord>(results: FetchResult<TRecord>[]): FetchResult<TRecord> {
  return {
    records: results.flatMap((result) => result.records),
    error: results.find((result) => result.error)?.error,
  };
}

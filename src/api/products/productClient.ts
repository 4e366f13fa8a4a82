import { isInStoreCode } from "@/matching/barcodes";
import type { Product, ProductSourceId } from "@/types/records";
import type { Clock, NetworkMonitor } from "@/types/services";
import type { SourceClient, SourceQuery, SourceResult } from "@/types/sources";

import type { FetchResult } from "../gateways/fetchRecords";
import { removeDuplicates } from "../removeDuplicates";
import { toFailureStatus } from "../SourceError";
import { runWithTimeout } from "../timeouts";
import type { SourceTimeouts } from "../timeouts";
import type { ProductRecord } from "../validators/productRows";
import { selectCandidates, toSearchName } from "./nameSearch";

/** Both methods return only records that match the request, and settle when `signal` aborts. */
export interface ProductFinder {
  findByBarcode(gtin: string, signal: AbortSignal): Promise<FetchResult<ProductRecord>>;
  findByName(searchName: string, signal: AbortSignal): Promise<FetchResult<ProductRecord>>;
}

interface ProductClientOptions {
  sourceId: ProductSourceId;
  finder: ProductFinder;
  clock: Clock;
  network: NetworkMonitor;
  timeouts: SourceTimeouts;
}

type ProductQuery = Exclude<SourceQuery, { kind: "ingredient" }>;
type QueryOutcome = Omit<SourceResult<Product>, "fetchedAt">;

function getProductId({ reportNo, barcode, name, manufacturer }: ProductRecord): string {
  return reportNo ?? `${barcode ?? manufacturer ?? ""}/${name}`;
}

export function createProductClient({
  sourceId,
  finder,
  clock,
  network,
  timeouts,
}: ProductClientOptions): SourceClient<Product> {
  function toProducts(records: ProductRecord[]): Product[] {
    const fetchedAt = clock.getNow().toISOString();
    return removeDuplicates(records).map((record) => ({
      ...record,
      id: getProductId(record),
      sourceId,
      fetchedAt,
    }));
  }

  async function findProducts(
    query: ProductQuery,
    signal: AbortSignal,
  ): Promise<FetchResult<Product>> {
    if (query.kind === "barcode") {
      const { records, error } = await finder.findByBarcode(query.gtin, signal);
      return { records: toProducts(records), error };
    }
    const searchName = toSearchName(query.name);
    // The providers read a blank filter as no filter.
    if (searchName === "") return { records: [] };
    const { records, error } = await finder.findByName(searchName, signal);
    return { records: selectCandidates(toProducts(records), searchName), error };
  }

  async function runQuery(query: SourceQuery): Promise<QueryOutcome> {
    if (query.kind === "ingredient") return { state: "empty", reason: "notNeeded", records: [] };
    if (query.kind === "barcode" && isInStoreCode(query.gtin)) {
      return { state: "empty", reason: "inStoreCode", records: [] };
    }
    if (!network.getState().isOnline) return { state: "error", reason: "offline", records: [] };

    try {
      const { records, error } = await runWithTimeout(timeouts.queryMs, (signal) =>
        findProducts(query, signal),
      );
      if (error) return { ...toFailureStatus(error), records };
      return { state: records.length > 0 ? "ok" : "empty", records };
    } catch (error) {
      return { ...toFailureStatus(error), records: [] };
    }
  }

  return {
    async query(query) {
      const outcome = await runQuery(query);
      return { ...outcome, fetchedAt: clock.getNow().toISOString() };
    },
  };
}

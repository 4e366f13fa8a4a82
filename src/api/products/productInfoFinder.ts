import type { Clock } from "@/types/services";

import { FOOD_QR_ENDPOINTS } from "../endpoints";
import { fetchRecords, mergeResults } from "../gateways/fetchRecords";
import type { FetchResult } from "../gateways/fetchRecords";
import type { Gateway, RequestOptions } from "../gateways/gateway";
import type { ProductRecord } from "../validators/productRows";
import { joinValidEditions } from "./foodQrEditions";
import { matchesName } from "./nameSearch";
import type { ProductFinder } from "./productClient";

/** Finds labels in Food QR, whose four operations run in parallel. */
export function createProductInfoFinder(dataPortalGateway: Gateway, clock: Clock): ProductFinder {
  async function fetchLabels(options: RequestOptions): Promise<FetchResult<ProductRecord>> {
    const results = await Promise.all(
      FOOD_QR_ENDPOINTS.map((endpoint) => fetchRecords(dataPortalGateway, endpoint, options)),
    );
    const { records: rows, error } = mergeResults(results);
    return { records: joinValidEditions(rows, clock.getNow()), error };
  }

  return {
    async findByBarcode(gtin, signal) {
      const filter = { name: "brcd_no", value: gtin };
      const { records, error } = await fetchLabels({ filter, signal });
      return { records: records.filter((record) => record.barcode === gtin), error };
    },
    async findByName(searchName, signal) {
      const filter = { name: "prdct_nm", value: searchName };
      const { records, error } = await fetchLabels({ filter, signal });
      return { records: records.filter((record) => matchesName(record, searchName)), error };
    },
  };
}

import { formatBarcode } from "@/matching/barcodes";

import {
  BARCODE_ENDPOINT,
  FOOD_REPORT_ENDPOINT,
  HACCP_ENDPOINT,
  REPORT_ENDPOINTS,
} from "../endpoints";
import { fetchRecords, mergeResults } from "../gateways/fetchRecords";
import type { FetchResult } from "../gateways/fetchRecords";
import type { Gateway } from "../gateways/gateway";
import { removeDuplicates } from "../removeDuplicates";
import type { ProductRecord } from "../validators/productRows";
import { getLongestWord, matchesName } from "./nameSearch";
import type { ProductFinder } from "./productClient";

type ProductResult = FetchResult<ProductRecord>;

function hasIngredients(record: ProductRecord): boolean {
  return record.rawIngredients !== "";
}

/**
 * Finds HACCP labels and manufacturing reports. A label is preferred: a report has no allergen
 * field, and names a compound ingredient only by its category.
 */
export function createRawMaterialFinder(
  mfdsGateway: Gateway,
  dataPortalGateway: Gateway,
): ProductFinder {
  async function fetchLabels(reportNo: string, signal: AbortSignal): Promise<ProductResult> {
    const options = { filter: { name: "prdlstReportNo", value: reportNo }, signal };
    const { records, error } = await fetchRecords(dataPortalGateway, HACCP_ENDPOINT, options);
    return { records: records.filter((record) => record.reportNo === reportNo), error };
  }

  /** A report is in one service only, so finding it makes another service's error irrelevant. */
  async function fetchReports(reportNo: string, signal: AbortSignal): Promise<ProductResult> {
    const options = { filter: { name: "PRDLST_REPORT_NO", value: reportNo }, signal };
    let firstError: ProductResult["error"];
    for (const endpoint of REPORT_ENDPOINTS) {
      const { records, error } = await fetchRecords(mfdsGateway, endpoint, options);
      const reports = records.filter((record) => record.reportNo === reportNo);
      if (reports.length > 0) return { records: reports };
      firstError ??= error;
    }
    return { records: [], error: firstError };
  }

  async function fetchIngredients(reportNo: string, signal: AbortSignal): Promise<ProductResult> {
    const labels = await fetchLabels(reportNo, signal);
    if (labels.records.some(hasIngredients)) return labels;
    return mergeResults([labels, await fetchReports(reportNo, signal)]);
  }

  /** Falls back to the C005 record itself, whose name and report number can match a recall. */
  async function addIngredients(
    barcodeRecord: ProductRecord,
    signal: AbortSignal,
  ): Promise<ProductResult> {
    const { reportNo, barcode, manufacturer } = barcodeRecord;
    if (!reportNo) return { records: [barcodeRecord] };

    const { records, error } = await fetchIngredients(reportNo, signal);
    if (records.length === 0) return { records: [barcodeRecord], error };
    return {
      records: records.map((record) => ({
        ...record,
        barcode,
        manufacturer: manufacturer ?? record.manufacturer,
      })),
      error,
    };
  }

  async function findByBarcode(gtin: string, signal: AbortSignal): Promise<ProductResult> {
    const options = { filter: { name: "BAR_CD", value: formatBarcode(gtin) }, signal };
    const { records, error } = await fetchRecords(mfdsGateway, BARCODE_ENDPOINT, options);
    const barcodeRecords = removeDuplicates(
      records.filter((record) => record.barcode === gtin),
      (record) => record.reportNo ?? record.name,
    );
    const results = await Promise.all(
      barcodeRecords.map((record) => addIngredients(record, signal)),
    );
    return mergeResults([{ records: [], error }, ...results]);
  }

  async function findByName(searchName: string, signal: AbortSignal): Promise<ProductResult> {
    const labelFilter = { name: "prdlstNm", value: searchName };
    // C002 searches for only the first word of its filter, and the longest is the most selective.
    const reportFilter = { name: "PRDLST_NM", value: getLongestWord(searchName) };
    const [labelResult, reportResult] = await Promise.all([
      fetchRecords(dataPortalGateway, HACCP_ENDPOINT, { filter: labelFilter, signal }),
      fetchRecords(mfdsGateway, FOOD_REPORT_ENDPOINT, { filter: reportFilter, signal }),
    ]);

    const labels = labelResult.records.filter((label) => matchesName(label, searchName));
    const labelReportNos = new Set(labels.filter(hasIngredients).map((label) => label.reportNo));
    const reports = reportResult.records.filter(
      (report) => matchesName(report, searchName) && !labelReportNos.has(report.reportNo),
    );
    const records = [...labels, ...reports];

    // Each row is a whole record, so the candidates of a truncated search are usable. Without
    // candidates, truncation is an error: the product may be among the remaining rows.
    const error = [labelResult.error, reportResult.error].find(
      (resultError) => resultError && (resultError.kind !== "truncated" || records.length === 0),
    );
    return { records, error };
  }

  return { findByBarcode, findByName };
}

import { z } from "zod";

import { parseBarcode } from "@/matching/barcodes";
import type { RecallEntry } from "@/types/records";

import { dateField, optionalTextField, reportNumberField, requiredTextField } from "./fields";
import { parseRows } from "./parseRows";

/** BRCDNO is free text: a list of codes, a code with spaces, a code beside a note, or no code. */
function parseBarcodeList(text = ""): string[] {
  const listItems = text.split(/[,;/\n]/);
  const digitRuns = text.match(/\b\d{8,14}\b/g) ?? [];
  const barcodes = [...listItems, ...digitRuns].flatMap((item) => parseBarcode(item) ?? []);
  return [...new Set(barcodes)];
}

export const recallRowSchema = z
  .object({
    RTRVLDSUSE_SEQ: requiredTextField,
    PRDTNM: requiredTextField,
    BSSHNM: optionalTextField,
    BRCDNO: optionalTextField,
    PRDLST_REPORT_NO: reportNumberField,
    RTRVLPRVNS: optionalTextField,
    CRET_DTM: dateField,
    ADDR: optionalTextField,
    DISTBTMLMT: optionalTextField,
    MNFDT: optionalTextField,
    FRMLCUNIT: optionalTextField,
  })
  .transform((row): RecallEntry => ({
    id: row.RTRVLDSUSE_SEQ,
    productName: row.PRDTNM,
    manufacturer: row.BSSHNM ?? "",
    barcodes: parseBarcodeList(row.BRCDNO),
    reportNo: row.PRDLST_REPORT_NO,
    reason: row.RTRVLPRVNS ?? "",
    announcedAt: row.CRET_DTM,
    address: row.ADDR,
    useByText: row.DISTBTMLMT,
    manufacturedText: row.MNFDT,
    packSizeText: row.FRMLCUNIT,
  }));

export function parseRecallRows(rows: unknown[]): RecallEntry[] {
  return parseRows(rows, recallRowSchema).records;
}

import { z } from "zod";

import { parseBarcode } from "@/matching/barcodes";
import type { Product } from "@/types/records";

import {
  cleanIngredientText,
  cleanText,
  dateField,
  optionalTextField,
  reportNumberField,
  requiredTextField,
} from "./fields";

/** The fields of a Product that come from the provider. */
export type ProductRecord = Omit<Product, "id" | "sourceId" | "fetchedAt">;

/** RAWMTRL_NM is unordered; RAWMTRL_ORDNO is a parallel list of each name's index on the label. */
function sortIngredients(ingredientText: string, indexText = ""): string {
  const names = ingredientText.split(", ");
  const labelIndexes = indexText.match(/\d+/g) ?? [];
  if (names.length !== labelIndexes.length) return ingredientText;
  return names
    .map((name, index) => ({ name, labelIndex: Number(labelIndexes[index]) }))
    .sort((first, second) => first.labelIndex - second.labelIndex)
    .map(({ name }) => name)
    .join(", ");
}

/** C005 maps a barcode to a report number, and has no ingredients. */
export const barcodeRowSchema = z
  .object({
    BAR_CD: requiredTextField,
    PRDLST_NM: requiredTextField,
    PRDLST_REPORT_NO: reportNumberField,
    BSSH_NM: optionalTextField,
    PRMS_DT: dateField,
  })
  .transform((row): ProductRecord => ({
    name: row.PRDLST_NM,
    manufacturer: row.BSSH_NM,
    barcode: parseBarcode(row.BAR_CD),
    reportNo: row.PRDLST_REPORT_NO,
    rawIngredients: "",
    recordDate: row.PRMS_DT,
  }));

/** The manufacturing reports C002, C006 and C003, which have no allergen field. */
export const reportRowSchema = z
  .object({
    PRDLST_NM: requiredTextField,
    PRDLST_REPORT_NO: reportNumberField.pipe(z.string()),
    BSSH_NM: optionalTextField,
    RAWMTRL_NM: optionalTextField,
    RAWMTRL_ORDNO: optionalTextField,
    IFTKN_ATNT_MATR_CN: optionalTextField,
    CHNG_DT: dateField,
    LAST_UPDT_DTM: dateField,
    PRMS_DT: dateField,
  })
  .transform((row): ProductRecord => ({
    name: row.PRDLST_NM,
    manufacturer: row.BSSH_NM,
    reportNo: row.PRDLST_REPORT_NO,
    rawIngredients: sortIngredients(cleanIngredientText(row.RAWMTRL_NM), row.RAWMTRL_ORDNO),
    cautionText: row.IFTKN_ATNT_MATR_CN,
    recordDate: row.CHNG_DT ?? row.LAST_UPDT_DTM ?? row.PRMS_DT,
  }));

export const haccpRowSchema = z
  .object({
    prdlstNm: requiredTextField,
    prdlstReportNo: reportNumberField,
    manufacture: optionalTextField,
    barcode: optionalTextField,
    rawmtrl: optionalTextField,
    allergy: optionalTextField,
  })
  .transform((row): ProductRecord => ({
    name: row.prdlstNm,
    // An address may follow the company name after "_" or "/".
    manufacturer: cleanText(row.manufacture?.split(/[_/]/)[0]),
    barcode: parseBarcode(row.barcode ?? ""),
    reportNo: row.prdlstReportNo,
    rawIngredients: cleanIngredientText(row.rawmtrl),
    allergenText: row.allergy,
  }));

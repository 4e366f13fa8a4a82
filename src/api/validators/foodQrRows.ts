import { z } from "zod";

import { parseBarcode } from "@/matching/barcodes";

import { convertHtmlToText } from "./convertHtmlToText";
import {
  cleanIngredientText,
  cleanText,
  dateField,
  optionalTextField,
  reportNumberField,
  requiredTextField,
} from "./fields";

/** One version of one label. Every row of the four operations repeats these fields. */
export interface FoodQrEdition {
  key: string;
  name: string;
  barcode?: string;
  validFrom?: string;
  validUntil?: string;
  modifiedAt?: string;
}

/** A row of any of the four operations; each operation fills its own fields. */
export interface FoodQrRow {
  edition: FoodQrEdition;
  serialNumber: number;
  report?: { manufacturer?: string; reportNo?: string };
  ingredientText?: string;
  allergenText?: string;
  cautionText?: string;
}

const serialNumberField = z.coerce.number().catch(0);

// The key is required, so that a renamed field is an error and not a label without allergens.
const labelTextField = z
  .string()
  .nullable()
  .transform((html) => cleanText(convertHtmlToText(html ?? "")));

const editionSchema = z.object({
  ELB_MNG_NO: requiredTextField,
  VER_NO: optionalTextField,
  PRDCT_NM: requiredTextField,
  BRCD_NO: z.string().nullable(),
  VLD_BGNG_YMD: dateField,
  VLD_END_YMD: dateField,
  LAST_MDFCN_DT: dateField,
});

function toEdition(row: z.infer<typeof editionSchema>): FoodQrEdition {
  const barcode = parseBarcode(row.BRCD_NO ?? "");
  return {
    key: [row.ELB_MNG_NO, row.VER_NO, barcode].join("/"),
    name: row.PRDCT_NM,
    barcode,
    validFrom: row.VLD_BGNG_YMD,
    validUntil: row.VLD_END_YMD,
    modifiedAt: row.LAST_MDFCN_DT,
  };
}

export const foodQrManufacturerRowSchema = editionSchema
  .extend({ IMRPT_SN: serialNumberField, IMRPT_NO: reportNumberField, BUES_NM: optionalTextField })
  .transform((row): FoodQrRow => ({
    edition: toEdition(row),
    serialNumber: row.IMRPT_SN,
    report: { manufacturer: row.BUES_NM, reportNo: row.IMRPT_NO },
  }));

export const foodQrIngredientRowSchema = editionSchema
  .extend({
    RWMT_LTID_SN: serialNumberField,
    RWMT_INDCT_GRCN: optionalTextField,
    PRVW_CN: labelTextField,
  })
  .transform((row): FoodQrRow => {
    const groupName = row.RWMT_INDCT_GRCN;
    const text = cleanIngredientText(row.PRVW_CN);
    return {
      edition: toEdition(row),
      serialNumber: row.RWMT_LTID_SN,
      // A group name such as 땅콩소스 can itself name an allergen.
      ingredientText: groupName && text ? `${groupName}: ${text}` : text,
    };
  });

export const foodQrAllergenRowSchema = editionSchema
  .extend({ ALG_CSG_MTR_SN: serialNumberField, ALG_CSG_MTR_NM: labelTextField })
  .transform((row): FoodQrRow => ({
    edition: toEdition(row),
    serialNumber: row.ALG_CSG_MTR_SN,
    // Shellfish with no named species is "조개류()".
    allergenText: row.ALG_CSG_MTR_NM?.replace("()", ""),
  }));

export const foodQrCautionRowSchema = editionSchema
  .extend({ FOOD_IDIF_DTL_SN: serialNumberField, ATENT_MTER_CN: labelTextField })
  .transform((row): FoodQrRow => ({
    edition: toEdition(row),
    serialNumber: row.FOOD_IDIF_DTL_SN,
    cautionText: row.ATENT_MTER_CN,
  }));

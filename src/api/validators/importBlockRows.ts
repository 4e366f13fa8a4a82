import { z } from "zod";

import type { ImportBlockEntry } from "@/types/records";

import { dateField, optionalTextField, requiredTextField } from "./fields";
import { parseRows } from "./parseRows";

const LIFTED_STATUS = "N";

export const importBlockRowSchema = z
  .object({
    APPN_RELS_DVS: optionalTextField,
    RAW_IRDNT_NM: requiredTextField,
    RAW_IRDNT_ENG_NM: optionalTextField,
    RAW_IRDNT_ETC_NM: optionalTextField,
    APPN_DT: dateField,
  })
  .transform((row): ImportBlockEntry | undefined => {
    if (row.APPN_RELS_DVS === LIFTED_STATUS) return undefined;
    return {
      koreanName: row.RAW_IRDNT_NM,
      englishName: row.RAW_IRDNT_ENG_NM,
      aliasText: row.RAW_IRDNT_ETC_NM,
      blockedAt: row.APPN_DT,
    };
  });

export function parseImportBlockRows(rows: unknown[]): ImportBlockEntry[] {
  return parseRows(rows, importBlockRowSchema).records;
}

import { z } from "zod";

import { calendarDateSchema, timestampSchema } from "./common";

export const PRODUCT_SOURCE_IDS = ["productInfo", "rawMaterial"] as const;
export type ProductSourceId = (typeof PRODUCT_SOURCE_IDS)[number];

/** One source's record of a product. */
export const productSchema = z.object({
  /** Stable across requests, and shared by the records of one product in both sources. */
  id: z.string(),
  sourceId: z.enum(PRODUCT_SOURCE_IDS),
  name: z.string(),
  manufacturer: z.string().optional(),
  /** GTIN-14. */
  barcode: z.string().optional(),
  reportNo: z.string().optional(),
  /** Plain text; empty when the source has no ingredient list. */
  rawIngredients: z.string(),
  /** The source's allergen field; absent when the source does not know it. */
  allergenText: z.string().optional(),
  /** The label's cautions, which hold any shared-facility statement. */
  cautionText: z.string().optional(),
  recordDate: calendarDateSchema.optional(),
  fetchedAt: timestampSchema,
});
export type Product = z.infer<typeof productSchema>;

export const recallEntrySchema = z.object({
  /** The provider's RTRVLDSUSE_SEQ. */
  id: z.string(),
  productName: z.string(),
  manufacturer: z.string(),
  /** GTIN-14. */
  barcodes: z.array(z.string()),
  reportNo: z.string().optional(),
  reason: z.string(),
  announcedAt: calendarDateSchema.optional(),
  /** The business's address, from which the notice's province is derived. */
  address: z.string().optional(),
  /** The next three identify the recalled lot and are the provider's text, unparsed. */
  useByText: z.string().optional(),
  manufacturedText: z.string().optional(),
  packSizeText: z.string().optional(),
});
export type RecallEntry = z.infer<typeof recallEntrySchema>;

/** The names are the provider's, trimmed; `matching/` derives the search terms from them. */
export const importBlockEntrySchema = z.object({
  /** The provider's RAW_IRDNT_NM, which is unique and serves as the ID. */
  koreanName: z.string(),
  englishName: z.string().optional(),
  aliasText: z.string().optional(),
  blockedAt: calendarDateSchema.optional(),
});
export type ImportBlockEntry = z.infer<typeof importBlockEntrySchema>;

import { z } from "zod";

import { timestampSchema } from "./common";
import { explanationSchema } from "./explanation";
import { productSchema } from "./records";
import { importBanSignalSchema, recallSignalSchema } from "./signals";
import { sourceStatusSchema } from "./sources";

export const lookupSchema = z.object({
  id: z.string(),
  kind: z.enum(["barcode", "name", "ingredient"]),
  /** By `kind`: a GTIN-14, a product name or ingredient text. */
  query: z.string(),
  /** The lookup time; a refresh renews it. */
  createdAt: timestampSchema,
  saved: z.boolean(),
  checklistState: z.record(z.string(), z.boolean()),
  /** A product name that the user added to the query. */
  userName: z.string().optional(),
  /** Label text that the user typed or photographed, oldest first; an ingredient query is one. */
  userTexts: z.array(z.object({ text: z.string(), enteredAt: timestampSchema })),
  /** The product selected among the matches of a name; null when the user rejected them all. */
  productId: z.string().nullish(),
  products: z.array(productSchema),
  sourceStatuses: z.object({
    productInfo: sourceStatusSchema,
    rawMaterial: sourceStatusSchema,
    recall: sourceStatusSchema,
    importBlock: sourceStatusSchema,
  }),
  /** The outcome of matching against each cached list; absent while there is no list. */
  listMatches: z.object({
    recall: z
      .object({ fetchedAt: timestampSchema, signals: z.array(recallSignalSchema) })
      .optional(),
    importBlock: z
      .object({ fetchedAt: timestampSchema, signals: z.array(importBanSignalSchema) })
      .optional(),
  }),
  explanation: explanationSchema.optional(),
});
export type Lookup = z.infer<typeof lookupSchema>;

export type LookupRequest = Pick<Lookup, "kind" | "query">;

export type LookupStatus = "pending" | "partial" | "complete" | "failed";

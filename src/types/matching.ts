import { z } from "zod";

import { calendarDateSchema, localizedTextSchema } from "./common";
import type { LocalizedText } from "./common";
import { recallEntrySchema } from "./records";

/** A text to search for terms. */
export interface MatchText {
  id: string;
  /**
   * `ingredients` is an ingredient list or a whole label, `allergens` a source's allergen field,
   * `cautions` a source's caution sentences and `recallReason` a matched notice's reason.
   */
  kind: "ingredients" | "allergens" | "cautions" | "recallReason";
  text: string;
}

/** UTF-16 offsets into the original text with ID `textId`; `end` is exclusive. */
const textRangeSchema = z.object({ textId: z.string(), start: z.number(), end: z.number() });

const termMatchSchema = z.object({
  /** The preset ID, custom term ID, hazard ID or the import entry's Korean name. */
  sourceRef: z.string(),
  title: localizedTextSchema,
  /** The distinct words that matched, as the text prints them, strongest basis first. */
  matchedTerms: z.array(z.string()),
  /** The text that holds the mention with the strongest basis. */
  textId: z.string(),
  ranges: z.array(textRangeSchema),
});
export type TermMatch = z.infer<typeof termMatchSchema>;

export interface AllergyMatch extends TermMatch {
  category: "allergy";
  /** Strongest first. `recallNotice` is an undeclared allergen named in a matched notice. */
  matchBasis: "declared" | "ingredient" | "recallNotice" | "probable" | "precautionary";
}

export interface HazardMatch extends TermMatch {
  category: "hazard";
  matchBasis: "ingredient";
  /** Who says what, with its threshold. The card adds that the amount is unknown. */
  note: LocalizedText;
  body: LocalizedText;
  instrument: LocalizedText;
  sourceRecordDate?: string;
}

export const importBanMatchSchema = termMatchSchema.extend({
  category: z.literal("importBan"),
  matchBasis: z.enum(["ingredient", "conditional"]),
  condition: localizedTextSchema.optional(),
  sourceRecordDate: calendarDateSchema.optional(),
});
export type ImportBanMatch = z.infer<typeof importBanMatchSchema>;

/** What is known about one product. A typed name has no manufacturer. */
export interface RecallQuery {
  /** GTIN-14. */
  barcode?: string;
  reportNo?: string;
  productName?: string;
  manufacturer?: string;
}

export const recallMatchSchema = z.object({
  category: z.literal("recall"),
  sourceRef: z.string(),
  matchBasis: z.enum(["barcode", "reportNo", "nameAndManufacturer", "nameOnly"]),
  /** The barcode as printed, the report number or the name that matched. */
  matchedTerm: z.string(),
  notice: recallEntrySchema,
});
export type RecallMatch = z.infer<typeof recallMatchSchema>;

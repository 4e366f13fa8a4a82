import { z } from "zod";

import { calendarDateSchema, timestampSchema } from "./common";
import { importBanMatchSchema, recallMatchSchema } from "./matching";
import type { AllergyMatch, HazardMatch } from "./matching";
import { SOURCE_IDS } from "./sources";

/** In display order, which is fixed so that it never reads as a ranking. */
export const SIGNAL_CATEGORIES = ["recall", "importBan", "allergy", "hazard"] as const;
export type SignalCategory = (typeof SIGNAL_CATEGORIES)[number];

/** Where a signal or a checked text came from, and when. */
const provenanceSchema = z.object({
  sourceId: z.enum([...SOURCE_IDS, "userText", "hazardList"]),
  sourceRecordDate: calendarDateSchema.optional(),
  fetchedAt: timestampSchema,
});
export type Provenance = z.infer<typeof provenanceSchema>;

export const recallSignalSchema = recallMatchSchema.extend(provenanceSchema.shape);
export type RecallSignal = z.infer<typeof recallSignalSchema>;

export const importBanSignalSchema = importBanMatchSchema.extend(provenanceSchema.shape);
export type ImportBanSignal = z.infer<typeof importBanSignalSchema>;

export type AllergySignal = AllergyMatch & Provenance;
export type HazardSignal = HazardMatch & Provenance;

export type Signal = RecallSignal | ImportBanSignal | AllergySignal | HazardSignal;

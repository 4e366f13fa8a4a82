import { z } from "zod";

import { timestampSchema } from "./common";

export const settingsSchema = z.object({
  disclaimerAcceptedAt: timestampSchema.optional(),
  regionFilterOn: z.boolean(),
  lookupsSinceAd: z.number(),
  /** Random and per install; created when the disclaimer is accepted. */
  advertisingId: z.string().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

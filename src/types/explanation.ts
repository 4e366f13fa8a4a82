import { z } from "zod";

import { timestampSchema } from "./common";
import { SIGNAL_CATEGORIES } from "./signals";

export const explanationSchema = z.object({
  modelVersion: z.string(),
  /** The model's input. The explanation is valid only while the signals serialise to this. */
  signalsJson: z.string(),
  paragraphs: z.partialRecord(z.enum(SIGNAL_CATEGORIES), z.string()),
  createdAt: timestampSchema,
});
export type Explanation = z.infer<typeof explanationSchema>;

export interface ModelConfig {
  url: string;
  version: string;
  sizeBytes: number;
  sha256: string;
}

export interface ExplanationServices {
  /** Undefined when the release configuration names no model. */
  modelConfig: ModelConfig | undefined;
}

import { z } from "zod";

import type { KeyValueStorage } from "@/types/services";

import { createRecordStore } from "./recordStore";
import type { RecordStore } from "./recordStore";

const storedModelSchema = z.object({
  version: z.string(),
  sha256: z.string(),
  state: z.enum(["downloading", "ready", "corrupt"]),
  /** The last pause, on a platform that keeps the received bytes outside the partial file. */
  checkpoint: z.object({ resumeData: z.string(), downloadedBytes: z.number() }).optional(),
});
export type StoredModel = z.infer<typeof storedModelSchema>;
export type DownloadCheckpoint = NonNullable<StoredModel["checkpoint"]>;

const modelRecordSchema = z.object({
  wifiOnly: z.boolean(),
  /** Undefined while the model is absent. */
  model: storedModelSchema.optional(),
});
export type ModelRecord = z.infer<typeof modelRecordSchema>;

export const DEFAULT_MODEL_RECORD: ModelRecord = { wifiOnly: true };

export function createModelStore(storage: KeyValueStorage): RecordStore<ModelRecord> {
  return createRecordStore(storage, {
    name: "aiModel",
    schema: modelRecordSchema,
    defaultValue: DEFAULT_MODEL_RECORD,
  });
}

import { z } from "zod";

/** A change to a stored schema raises this and adds a migration; see docs/privacy-and-storage.md. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

export const STORAGE_KEY_PREFIX = "salpim/";

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns undefined for a missing or corrupt value, so that it costs only that record. */
export function parseRecord<TData>(
  value: string | null,
  schema: z.ZodType<TData>,
): TData | undefined {
  if (value === null) return undefined;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(value)).data);
  } catch {
    return undefined;
  }
}

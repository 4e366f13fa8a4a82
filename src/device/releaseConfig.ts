import { z } from "zod";

import type { SourceConfig } from "@/api/createSources";
import type { ModelConfig } from "@/types/explanation";

interface ReleaseConfig {
  sourceConfig: SourceConfig;
  modelConfig: ModelConfig | undefined;
}

const httpsUrlSchema = z.url({ protocol: /^https$/, error: "Expected an https:// URL" });

const sourceVariablesSchema = z.object({
  MFDS_API_KEY: z.string().optional(),
  MFDS_BASE_URL: httpsUrlSchema.default("https://openapi.foodsafetykorea.go.kr"),
  // data.go.kr issues each key in a plain and a percent-encoded form. The plain one has no "%".
  DATA_PORTAL_API_KEY: z
    .string()
    .regex(/^([^%]|%[2-7][0-9a-f])+$/i, "Expected the key's Encoding or Decoding form")
    .transform((key) => decodeURIComponent(key))
    .optional(),
  DATA_PORTAL_BASE_URL: httpsUrlSchema.default("https://apis.data.go.kr"),
});

const modelVariablesSchema = z.object({
  MODEL_URL: httpsUrlSchema,
  MODEL_VERSION: z.string(),
  MODEL_SIZE_BYTES: z.coerce.number().int().positive(),
  MODEL_SHA256: z.hash("sha256").toLowerCase(),
});

/**
 * Throws for a malformed variable. app.config.js calls this too, so such a value stops the build
 * and never reaches a phone. Expo inlines a variable only where its name is written in full.
 */
export function readReleaseConfig(): ReleaseConfig {
  return { sourceConfig: readSourceConfig(), modelConfig: readModelConfig() };
}

function readSourceConfig(): SourceConfig {
  const variables = removeBlankValues({
    MFDS_API_KEY: process.env.EXPO_PUBLIC_MFDS_API_KEY,
    MFDS_BASE_URL: process.env.EXPO_PUBLIC_MFDS_BASE_URL,
    DATA_PORTAL_API_KEY: process.env.EXPO_PUBLIC_DATA_PORTAL_API_KEY,
    DATA_PORTAL_BASE_URL: process.env.EXPO_PUBLIC_DATA_PORTAL_BASE_URL,
  });
  const parsed = parseVariables(sourceVariablesSchema, variables);
  return {
    mfdsApiKey: parsed.MFDS_API_KEY,
    mfdsBaseUrl: parsed.MFDS_BASE_URL,
    dataPortalApiKey: parsed.DATA_PORTAL_API_KEY,
    dataPortalBaseUrl: parsed.DATA_PORTAL_BASE_URL,
  };
}

function readModelConfig(): ModelConfig | undefined {
  const variables = removeBlankValues({
    MODEL_URL: process.env.EXPO_PUBLIC_MODEL_URL,
    MODEL_VERSION: process.env.EXPO_PUBLIC_MODEL_VERSION,
    MODEL_SIZE_BYTES: process.env.EXPO_PUBLIC_MODEL_SIZE_BYTES,
    MODEL_SHA256: process.env.EXPO_PUBLIC_MODEL_SHA256,
  });
  if (variables.MODEL_URL === undefined) return undefined;
  const parsed = parseVariables(modelVariablesSchema, variables);
  return {
    url: parsed.MODEL_URL,
    version: parsed.MODEL_VERSION,
    sizeBytes: parsed.MODEL_SIZE_BYTES,
    sha256: parsed.MODEL_SHA256,
  };
}

type Variables = Record<string, string | undefined>;

function removeBlankValues(variables: Variables): Variables {
  return Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]),
  );
}

/** The error names the variables without their values, which may be keys. */
function parseVariables<TParsed>(schema: z.ZodType<TParsed>, variables: Variables): TParsed {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `EXPO_PUBLIC_${path.join()}: ${message}`,
  );
  throw new Error(lines.join("\n"));
}

import { z } from "zod";

import { SourceError } from "../SourceError";
import type { SourceErrorKind } from "../SourceError";
import { assertHttpOk, createBodyError } from "./envelope";
import type { Envelope, HttpResponse } from "./envelope";
import { countField } from "./fields";

const SUCCESS_CODE = "INFO-000";
const NO_DATA_CODE = "INFO-200";
const KEY_IN_USE_ALERT = "현재 접속 중인 인증키";

const ERROR_KINDS: Record<string, SourceErrorKind> = {
  "INFO-300": "quotaExceeded", // Daily limit
  "INFO-310": "quotaExceeded", // Demo key limit
  "INFO-320": "quotaExceeded", // Hourly limit
  "ERROR-503": "quotaExceeded", // Daytime limit
  "INFO-500": "keyInUse",
};

const wrapperSchema = z.record(z.string(), z.unknown());

const contentSchema = z.object({
  RESULT: z.object({ CODE: z.string().regex(/^(INFO|ERROR)-\d{3}$/) }),
  total_count: countField.catch(0),
  row: z.array(z.unknown()).default([]),
});

/** Throws a SourceError for every response other than rows or the no-data code. */
export function parseMfdsEnvelope(serviceId: string, { status, data }: HttpResponse): Envelope {
  assertHttpOk(serviceId, status);
  if (typeof data === "string" && data.includes(KEY_IN_USE_ALERT)) {
    throw new SourceError(`${serviceId} returned the key-in-use alert`, "keyInUse");
  }

  // Some errors have RESULT at the top level instead of under the service ID.
  const wrapper = wrapperSchema.safeParse(data).data;
  const content = contentSchema.safeParse(wrapper?.[serviceId] ?? wrapper).data;
  if (!content) throw createBodyError(serviceId, data);

  const code = content.RESULT.CODE;
  if (code === NO_DATA_CODE) return { rows: [], totalCount: 0 };
  if (code !== SUCCESS_CODE) {
    throw new SourceError(`${serviceId} returned RESULT.CODE=${code}`, ERROR_KINDS[code]);
  }
  if (content.row.length === 0) {
    throw new SourceError(`${serviceId} returned RESULT.CODE=${code} without rows`);
  }
  return { rows: content.row, totalCount: content.total_count };
}

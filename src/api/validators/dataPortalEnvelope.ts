import { z } from "zod";

import { SourceError } from "../SourceError";
import type { SourceErrorKind } from "../SourceError";
import { assertHttpOk, createBodyError } from "./envelope";
import type { Envelope, HttpResponse } from "./envelope";
import { countField } from "./fields";

// The MFDS services return "00" and HACCP returns "OK".
const SUCCESS_CODES = ["00", "OK"];
const XML_REASON_CODE_PATTERN = /<returnReasonCode>\s*(\d{1,3})\s*</;

const ERROR_KINDS: Record<string, SourceErrorKind> = {
  "22": "quotaExceeded", // Daily limit
  "23": "quotaExceeded", // Request rate
};

const codeField = z.coerce.string().regex(/^(\d{1,3}|OK)$/);

const gatewayErrorSchema = z.object({
  OpenAPI_ServiceResponse: z.object({ cmmMsgHeader: z.object({ returnReasonCode: codeField }) }),
});

const headerSchema = z.object({ header: z.object({ resultCode: codeField }) });

const wrappedRowSchema = z.object({ item: z.looseObject({}) }).transform(({ item }) => item);

const itemsSchema = z.union([
  z.array(z.union([wrappedRowSchema, z.unknown()])),
  z.object({ item: z.array(z.unknown()) }).transform(({ item }) => item),
  wrappedRowSchema.transform((row) => [row]),
  z.literal("").transform(() => []),
]);

const bodySchema = z.object({
  body: z.object({ totalCount: countField, items: itemsSchema.nullish() }),
});

/** The gateway's own errors come as JSON or XML, under any HTTP status. */
function findGatewayErrorCode(data: unknown): string | undefined {
  if (typeof data === "string") return data.match(XML_REASON_CODE_PATTERN)?.[1];
  const gatewayError = gatewayErrorSchema.safeParse(data).data;
  return gatewayError?.OpenAPI_ServiceResponse.cmmMsgHeader.returnReasonCode;
}

function createCodeError(endpointName: string, fieldName: string, code: string): SourceError {
  return new SourceError(`${endpointName} returned ${fieldName}=${code}`, ERROR_KINDS[code]);
}

/** Throws a SourceError for every response other than a success code with a row count. */
export function parseDataPortalEnvelope(
  endpointName: string,
  { status, data }: HttpResponse,
): Envelope {
  const reasonCode = findGatewayErrorCode(data);
  if (reasonCode) throw createCodeError(endpointName, "returnReasonCode", reasonCode);
  assertHttpOk(endpointName, status);

  const resultCode = headerSchema.safeParse(data).data?.header.resultCode;
  if (!resultCode) throw createBodyError(endpointName, data);
  if (!SUCCESS_CODES.includes(resultCode)) {
    throw createCodeError(endpointName, "resultCode", resultCode);
  }

  const body = bodySchema.safeParse(data).data?.body;
  if (!body) throw createBodyError(endpointName, data);
  return { rows: body.items ?? [], totalCount: body.totalCount };
}

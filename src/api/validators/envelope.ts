import { SourceError } from "../SourceError";

const HTTP_TOO_MANY_REQUESTS = 429;

export interface HttpResponse {
  status: number;
  /** Parsed JSON, or a string when the body is not JSON. */
  data: unknown;
}

export interface Envelope {
  rows: unknown[];
  totalCount: number;
}

export function assertHttpOk(endpointName: string, status: number): void {
  if (status === 200) return;
  throw new SourceError(
    `${endpointName} returned HTTP ${status}`,
    status === HTTP_TOO_MANY_REQUESTS ? "quotaExceeded" : "failed",
  );
}

export function createBodyError(endpointName: string, data: unknown): SourceError {
  const bodyType = typeof data === "string" ? "a body that is not JSON" : "an unknown JSON shape";
  return new SourceError(`${endpointName} returned ${bodyType}`);
}

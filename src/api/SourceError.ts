import { P, match } from "ts-pattern";

import type { SourceResult } from "@/types/sources";

export type SourceErrorKind =
  | "failed"
  | "timeout"
  | "offline"
  | "notConfigured"
  | "quotaExceeded"
  /** The MFDS gateway is serving another request with the same key. */
  | "keyInUse"
  /** The provider has more rows than the endpoint's page limit. */
  | "truncated";

/** The message is stored with the lookup, so it never holds a key, a URL or a response body. */
export class SourceError extends Error {
  readonly kind: SourceErrorKind;

  constructor(message: string, kind: SourceErrorKind = "failed") {
    super(message);
    this.name = "SourceError";
    this.kind = kind;
  }
}

/** Drops the message of any other error, because it may quote the URL and so the key. */
export function toSourceError(error: unknown): SourceError {
  if (error instanceof SourceError) return error;
  return new SourceError(`Unexpected ${error instanceof Error ? error.name : typeof error}`);
}

type FailureStatus = Pick<SourceResult<never>, "state" | "reason" | "message">;

export function toFailureStatus(error: unknown): FailureStatus {
  const { kind, message } = toSourceError(error);
  return match(kind)
    .returnType<FailureStatus>()
    .with("timeout", () => ({ state: "timeout", message }))
    .with(P.union("offline", "notConfigured", "quotaExceeded"), (reason) => ({
      state: "error",
      reason,
      message,
    }))
    .with(P.union("failed", "keyInUse", "truncated"), () => ({ state: "error", message }))
    .exhaustive();
}

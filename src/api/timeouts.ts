import { SOURCE_TIMEOUT_MS } from "@/constants/limits";

import { SourceError } from "./SourceError";

export interface SourceTimeouts {
  /** Covers one `query`: every request of its chain, and time in the MFDS queue. */
  queryMs: number;
  /** Covers one list download, which outlives the `query` that started it. */
  downloadMs: number;
  /** The minimum delay before a request is repeated because the MFDS key was in use. */
  retryDelayMs: number;
}

export const DEFAULT_TIMEOUTS: SourceTimeouts = {
  queryMs: SOURCE_TIMEOUT_MS,
  downloadMs: 60_000,
  retryDelayMs: 400,
};

/**
 * Aborts the task's signal after `timeoutMs`. axios's own `timeout` is an idle timeout on iOS, so
 * it would not end a response body that arrives slowly.
 */
export async function runWithTimeout<TResult>(
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<TResult>,
  controller = new AbortController(),
): Promise<TResult> {
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await task(controller.signal);
  } finally {
    clearTimeout(timer);
  }
}

/** Settles as `promise` does, or rejects with a timeout as soon as `signal` is aborted. */
export function rejectOnAbort<TResult>(
  promise: Promise<TResult>,
  signal: AbortSignal,
  operationName: string,
): Promise<TResult> {
  return new Promise((resolve, reject) => {
    function handleAbort(): void {
      reject(new SourceError(`${operationName} timed out`, "timeout"));
    }
    if (signal.aborted) handleAbort();
    signal.addEventListener("abort", handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener("abort", handleAbort));
  });
}

export function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
  operationName: string,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const delay = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, delayMs);
  });
  return rejectOnAbort(delay, signal, operationName).finally(() => clearTimeout(timer));
}

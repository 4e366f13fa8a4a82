import axios, { isAxiosError } from "axios";
import type { AxiosRequestConfig } from "axios";

import { SourceError } from "../SourceError";
import { rejectOnAbort } from "../timeouts";
import type { HttpResponse } from "../validators/envelope";

/**
 * Resolves for any HTTP status, because an error body holds the provider's code. axios sends
 * nothing if `signal` is already aborted.
 */
export async function sendRequest(
  endpointName: string,
  config: AxiosRequestConfig & { signal: AbortSignal },
): Promise<HttpResponse> {
  try {
    const response = axios.request<unknown>({ ...config, validateStatus: () => true });
    return await rejectOnAbort(response, config.signal, endpointName);
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    // An AxiosError holds the URL, and so the key.
    throw new SourceError(`${endpointName} request failed with code=${error.code}`);
  }
}

import pLimit from "p-limit";

import { SourceError, toSourceError } from "../SourceError";
import { rejectOnAbort, waitForDelay } from "../timeouts";
import type { Envelope } from "../validators/envelope";
import { parseMfdsEnvelope } from "../validators/mfdsEnvelope";
import type { Endpoint, Gateway, GatewayConfig } from "./gateway";
import { sendRequest } from "./sendRequest";

const MAX_ATTEMPT_COUNT = 3;

// total_count overstates a whole list by about 1%, and means nothing in a filtered response.
const MIN_DELIVERED_ROW_RATIO = 0.9;

/** openapi.foodsafetykorea.go.kr, which allows one request at a time for each key. */
export function createMfdsGateway(
  { baseUrl, apiKey, adapter }: GatewayConfig,
  retryDelayMs: number,
): Gateway {
  const enqueue = pLimit(1);

  /** Every install shares the key, so it can be in use while this queue is idle. */
  async function fetchWithRetry(
    { name, path }: Endpoint<unknown>,
    url: string,
    signal: AbortSignal,
  ): Promise<Envelope> {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        const response = await sendRequest(name, { baseURL: baseUrl, url, adapter, signal });
        return parseMfdsEnvelope(path, response);
      } catch (error) {
        const isKeyInUse = toSourceError(error).kind === "keyInUse";
        if (!isKeyInUse || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        await waitForDelay(retryDelayMs * (1 + Math.random()), signal, name);
      }
    }
  }

  return {
    async fetchPage(endpoint, pageNumber, { filter, signal }) {
      const { name, path, pageSize } = endpoint;
      if (!apiKey) throw new SourceError(`${name} requires mfdsApiKey`, "notConfigured");

      const rowRange = `${(pageNumber - 1) * pageSize + 1}/${pageNumber * pageSize}`;
      // The filter is a path segment; the gateway ignores a query string.
      const filterSegment = filter ? `/${filter.name}=${encodeURIComponent(filter.value)}` : "";
      const url = `/api/${encodeURIComponent(apiKey)}/${path}/json/${rowRange}${filterSegment}`;

      const envelope = enqueue(() => fetchWithRetry(endpoint, url, signal));
      const { rows, totalCount } = await rejectOnAbort(envelope, signal, name);
      return {
        rows,
        hasNextPage: rows.length >= pageSize,
        minTotalRowCount: filter ? 0 : Math.floor(totalCount * MIN_DELIVERED_ROW_RATIO),
      };
    },
  };
}

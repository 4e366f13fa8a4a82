import axios, { CanceledError } from "axios";
import type { AxiosAdapter, GenericAbortSignal } from "axios";

import type { SourceConfig } from "@/api/createSources";
import type { Clock } from "@/types/services";
import type { SourceId } from "@/types/sources";

import { createPageBody, filterRows, parseProviderRequest } from "./providerProtocol";
import { getSampleRows } from "./sampleRows";

export type SourceMode = "records" | "empty" | "serverError" | "hang";

/** The adapter answers every request, so these origins are never contacted. */
export const SAMPLE_SOURCE_CONFIG: SourceConfig = {
  mfdsApiKey: "test-mfds-key",
  mfdsBaseUrl: "https://mfds.example",
  dataPortalApiKey: "test+data/portal=key",
  dataPortalBaseUrl: "https://data-portal.example",
};

interface SampleAdapterOptions {
  /** Read once for each request. */
  getSourceMode: (sourceId: SourceId) => SourceMode;
  clock: Clock;
  /** With 0, the adapter starts no timer. */
  latencyMs: number;
}

function getSourceId(endpointName: string): SourceId {
  if (endpointName === "I0490") return "recall";
  if (endpointName === "getBlockRawIrdntInfo") return "importBlock";
  return endpointName.startsWith("getFoodQr") ? "productInfo" : "rawMaterial";
}

/** Rejects when `signal` aborts, which is the only end of an infinite `delayMs`. */
function delayResponse(delayMs: number, signal?: GenericAbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = Number.isFinite(delayMs) ? setTimeout(resolve, delayMs) : undefined;
    signal?.addEventListener?.("abort", () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

/** Answers the real clients' requests with synthetic data in the providers' formats. */
export function createSampleAdapter({
  getSourceMode,
  clock,
  latencyMs,
}: SampleAdapterOptions): AxiosAdapter {
  return async (config) => {
    const request = parseProviderRequest(axios.getUri({ ...config, baseURL: "" }));
    const mode = getSourceMode(getSourceId(request.endpointName));

    const delayMs = mode === "hang" ? Infinity : latencyMs;
    if (delayMs > 0) await delayResponse(delayMs, config.signal);

    const response = { config, headers: {}, statusText: "", data: "" };
    if (mode === "serverError") return { ...response, status: 500 };

    const allRows = getSampleRows(request.endpointName, clock.getNow());
    if (!allRows) return { ...response, status: 404 };

    const rows = mode === "empty" ? [] : filterRows(allRows, request);
    return { ...response, status: 200, data: JSON.stringify(createPageBody(rows, request)) };
  };
}

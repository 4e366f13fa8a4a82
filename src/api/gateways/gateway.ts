import type { AxiosAdapter } from "axios";

import type { RowSchema } from "../validators/parseRows";

export interface Endpoint<TRecord> {
  /** Identifies the endpoint in error messages. */
  name: string;
  /** The service ID on the MFDS gateway; the URL path on the data portal. */
  path: string;
  /** Query parameters of every request. */
  params?: Record<string, string>;
  rowSchema: RowSchema<TRecord>;
  pageSize: number;
  maxPageCount: number;
  /** Set when several rows make one record, so that one malformed row is an error. */
  requiresEveryRow?: boolean;
}

export interface RequestOptions {
  filter?: { name: string; value: string };
  signal: AbortSignal;
}

export interface Page {
  rows: unknown[];
  hasNextPage: boolean;
  /** All pages together are incomplete if they have fewer rows than this. */
  minTotalRowCount: number;
}

export interface Gateway {
  /** `pageNumber` starts at 1. Rejects with a SourceError, at the latest when `signal` aborts. */
  fetchPage(
    endpoint: Endpoint<unknown>,
    pageNumber: number,
    options: RequestOptions,
  ): Promise<Page>;
}

export interface GatewayConfig {
  baseUrl: string;
  apiKey?: string;
  adapter?: AxiosAdapter;
}

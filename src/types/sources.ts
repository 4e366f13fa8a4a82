import { z } from "zod";

import { timestampSchema } from "./common";
import { PRODUCT_SOURCE_IDS } from "./records";
import type { ImportBlockEntry, Product, RecallEntry } from "./records";

export const LIST_SOURCE_IDS = ["recall", "importBlock"] as const;
export type ListSourceId = (typeof LIST_SOURCE_IDS)[number];

export const SOURCE_IDS = [...PRODUCT_SOURCE_IDS, ...LIST_SOURCE_IDS] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export const sourceStatusSchema = z.object({
  state: z.enum(["pending", "ok", "empty", "error", "timeout"]),
  reason: z
    .enum([
      // With `ok`: a list answered from its cache. With `error`: no request was possible.
      "offline",
      // With `empty`: a product source made no request.
      "notNeeded",
      "inStoreCode",
      // With `error`.
      "notConfigured",
      "quotaExceeded",
      "interrupted",
    ])
    .optional(),
  /** A diagnostic for maintainers. It never holds a key or a URL, and the UI does not show it. */
  message: z.string().optional(),
  /** When the source answered or failed; while pending, when it was asked. */
  fetchedAt: timestampSchema,
});
export type SourceStatus = z.infer<typeof sourceStatusSchema>;
export type SourceState = SourceStatus["state"];

/** All that a source learns about a lookup. Ingredient text is deliberately absent. */
export type SourceQuery =
  { kind: "barcode"; gtin: string } | { kind: "name"; name: string } | { kind: "ingredient" };

export interface SourceResult<TRecord> extends SourceStatus {
  state: Exclude<SourceState, "pending">;
  records: readonly TRecord[];
}

export interface SourceClient<TRecord> {
  /** Never rejects, and settles within SOURCE_TIMEOUT_MS. */
  query(lookup: SourceQuery): Promise<SourceResult<TRecord>>;
}

export interface CachedList<TEntry> {
  /** One array instance per list version, so that a match index can be keyed on it. */
  entries: readonly TEntry[];
  fetchedAt: string;
}

export interface ListCache<TEntry> {
  /** Returns the list on this device, of any age, without a request. Never rejects. */
  readList(): Promise<CachedList<TEntry> | undefined>;
  /** Downloads the list if the device is online and the list is missing or stale. Never rejects. */
  refreshStaleList(): Promise<void>;
  /** Aborts any download and deletes the list from memory and storage. */
  deleteList(): Promise<void>;
}

export interface Sources {
  clients: {
    productInfo: SourceClient<Product>;
    rawMaterial: SourceClient<Product>;
    recall: SourceClient<RecallEntry>;
    importBlock: SourceClient<ImportBlockEntry>;
  };
  /** The caches behind the two list clients. */
  lists: {
    recall: ListCache<RecallEntry>;
    importBlock: ListCache<ImportBlockEntry>;
  };
}

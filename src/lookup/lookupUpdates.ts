import type { Lookup, LookupRequest } from "@/types/lookup";
import type { Product, ProductSourceId } from "@/types/records";
import type { SourceId, SourceResult, SourceStatus } from "@/types/sources";

import { isFailedState } from "./lookupStatus";
import { getBarcodeRecords, selectSoleExactMatch } from "./products";

export function createLookup(id: string, request: LookupRequest, createdAt: string): Lookup {
  const pending: SourceStatus = { state: "pending", fetchedAt: createdAt };
  return {
    id,
    ...request,
    createdAt,
    saved: false,
    checklistState: {},
    userTexts: request.kind === "ingredient" ? [{ text: request.query, enteredAt: createdAt }] : [],
    products: [],
    sourceStatuses: {
      productInfo: pending,
      rawMaterial: pending,
      recall: pending,
      importBlock: pending,
    },
    listMatches: {},
  };
}

export function setSourceStatus(
  lookup: Lookup,
  sourceId: SourceId,
  { state, reason, message, fetchedAt }: SourceStatus,
): Lookup {
  const status = { state, reason, message, fetchedAt };
  return { ...lookup, sourceStatuses: { ...lookup.sourceStatuses, [sourceId]: status } };
}

export function applyProductResult(
  lookup: Lookup,
  sourceId: ProductSourceId,
  result: SourceResult<Product>,
): Lookup {
  const otherRecords = lookup.products.filter((product) => product.sourceId !== sourceId);
  const earlierRecords = lookup.products.filter((product) => product.sourceId === sourceId);
  const updated = setSourceStatus(lookup, sourceId, result);

  if (isFailedState(result.state)) {
    // A failed source's records may be incomplete, so its earlier ones take precedence.
    const records = mergeRecords(earlierRecords, result.records);
    return selectSoleExactMatch({ ...updated, products: [...otherRecords, ...records] });
  }
  // The selected product is kept even if the source no longer lists it.
  const productId = findCurrentProductId(lookup, result.records);
  const records = mergeRecords(
    result.records,
    earlierRecords.filter(({ id }) => id === productId),
  );
  return selectSoleExactMatch({ ...updated, productId, products: [...otherRecords, ...records] });
}

/** A product's ID changes when its report number becomes known; its barcode does not. */
function findCurrentProductId(lookup: Lookup, records: readonly Product[]): Lookup["productId"] {
  const selected = lookup.products.find(({ id }) => id === lookup.productId);
  if (!selected?.barcode || selected.reportNo) return lookup.productId;
  const successor = records.find(
    ({ sourceId, barcode }) => sourceId === selected.sourceId && barcode === selected.barcode,
  );
  return successor?.id ?? lookup.productId;
}

/** Returns `preferred`, plus the records in `fallback` of products that `preferred` lacks. */
function mergeRecords(preferred: readonly Product[], fallback: readonly Product[]): Product[] {
  const preferredIds = new Set(preferred.map(({ id }) => id));
  return [...preferred, ...fallback.filter(({ id }) => !preferredIds.has(id))];
}

export function toggleSaved(lookup: Lookup): Lookup {
  return { ...lookup, saved: !lookup.saved };
}

export function toggleChecklistItem(lookup: Lookup, itemId: string): Lookup {
  const { checklistState } = lookup;
  return { ...lookup, checklistState: { ...checklistState, [itemId]: !checklistState[itemId] } };
}

/** Drops the candidates that the earlier name found. */
export function replaceUserName(lookup: Lookup, userName: string): Lookup {
  if (userName === lookup.userName) return lookup;
  return { ...lookup, userName, productId: undefined, products: getBarcodeRecords(lookup) };
}

/** Turns any lookup into a lookup of `gtin`, keeping the name and text that the user supplied. */
export function replaceQueryWithBarcode(lookup: Lookup, gtin: string): Lookup {
  return {
    ...lookup,
    kind: "barcode",
    query: gtin,
    userName: lookup.userName ?? (lookup.kind === "name" ? lookup.query : undefined),
    productId: undefined,
    products: [],
  };
}

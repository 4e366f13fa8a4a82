import { normalizeText } from "@/matching/normalizeText";
import type { Lookup } from "@/types/lookup";
import { PRODUCT_SOURCE_IDS } from "@/types/records";
import type { Product } from "@/types/records";

import { hasPendingSource } from "./lookupStatus";

/** A name that the user added replaces the query. */
export function getSearchedName({ userName, query }: Lookup): string {
  return userName ?? query;
}

/** Returns the records that carry the looked-up barcode. They need no selection. */
export function getBarcodeRecords({ kind, query, products }: Lookup): Product[] {
  return kind === "barcode" ? products.filter(({ barcode }) => barcode === query) : [];
}

/** Returns one record per product that a name found, preferring one with ingredients. */
export function getCandidates(lookup: Lookup): Product[] {
  if (getBarcodeRecords(lookup).length > 0) return [];
  const candidatesById = new Map<string, Product>();
  for (const product of lookup.products) {
    if (!candidatesById.get(product.id)?.rawIngredients) candidatesById.set(product.id, product);
  }
  // Every name contains the query, so the shortest is the closest.
  return [...candidatesById.values()].sort(
    (first, second) => first.name.length - second.name.length,
  );
}

/** Returns every record of the product that the lookup is about. */
export function getSelectedProducts(lookup: Lookup): Product[] {
  const barcodeRecords = getBarcodeRecords(lookup);
  if (barcodeRecords.length > 0) return barcodeRecords;
  return lookup.products.filter((product) => product.id === lookup.productId);
}

export function needsProductSelection(lookup: Lookup): boolean {
  return lookup.productId === undefined && getCandidates(lookup).length > 0;
}

/** Selects a product without asking only when it is the sole match and has the typed name. */
export function selectSoleExactMatch(lookup: Lookup): Lookup {
  if (!needsProductSelection(lookup) || hasPendingSource(lookup, PRODUCT_SOURCE_IDS)) return lookup;
  const [candidate, ...otherCandidates] = getCandidates(lookup);
  if (!candidate || otherCandidates.length > 0) return lookup;
  // A name added to a barcode may belong to another maker's product, so the user confirms it.
  const isExactMatch =
    lookup.kind === "name" &&
    normalizeText(candidate.name) === normalizeText(getSearchedName(lookup));
  return isExactMatch ? { ...lookup, productId: candidate.id } : lookup;
}

import { normalizeText } from "@/matching/normalizeText";
import type { Lookup } from "@/types/lookup";
import { PRODUCT_SOURCE_IDS } from "@/types/records";
import type { Product } from "@/types/records";

import { hasPendingSource } from "./lookupStatus";

/** Returns one record per product that a name lookup found, preferring one with ingredients. */
export function getCandidates(lookup: Lookup): Product[] {
  if (lookup.kind !== "name") return [];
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
  if (lookup.kind === "barcode") return lookup.products;
  return lookup.products.filter((product) => product.id === lookup.productId);
}

export function needsProductSelection(lookup: Lookup): boolean {
  return lookup.kind === "name" && lookup.products.length > 0 && lookup.productId === undefined;
}

/** Selects a product without asking only when it is the sole match and has the typed name. */
export function selectSoleExactMatch(lookup: Lookup): Lookup {
  if (!needsProductSelection(lookup) || hasPendingSource(lookup, PRODUCT_SOURCE_IDS)) return lookup;
  const [candidate, ...otherCandidates] = getCandidates(lookup);
  if (!candidate || otherCandidates.length > 0) return lookup;
  const isExactMatch = normalizeText(candidate.name) === normalizeText(lookup.query);
  return isExactMatch ? { ...lookup, productId: candidate.id } : lookup;
}

import { normalizeText } from "@/matching/normalizeText";
import type { Product } from "@/types/records";

import type { ProductRecord } from "../validators/productRows";

const MAX_CANDIDATE_COUNT = 20;
const LONE_SURROGATE_PATTERN = /^[\uD800-\uDFFF]$/;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g;

/**
 * Converts a typed name to the form that the providers store. NFKC on the whole name would also
 * rewrite ㈜ and ㆍ, which they store as printed. A lone surrogate cannot be encoded in a URL.
 */
export function toSearchName(typedName: string): string {
  return Array.from(typedName)
    .filter((character) => !LONE_SURROGATE_PATTERN.test(character))
    .join("")
    .normalize("NFC")
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize("NFKC"))
    .replace(/\s+/g, " ")
    .trim();
}

export function getLongestWord(searchName: string): string {
  return searchName
    .split(" ")
    .reduce((longestWord, word) => (word.length > longestWord.length ? word : longestWord));
}

/** True if every word is in the record's name or manufacturer, and at least one in its name. */
export function matchesName(record: ProductRecord, searchName: string): boolean {
  const words = searchName
    .split(" ")
    .map((word) => normalizeText(word))
    .filter((word) => word !== "");
  const name = normalizeText(record.name);
  const manufacturer = normalizeText(record.manufacturer ?? "");
  return (
    words.some((word) => name.includes(word)) &&
    words.every((word) => name.includes(word) || manufacturer.includes(word))
  );
}

/** Sorts exact names first, then by length. The limit counts products, so none loses a record. */
export function selectCandidates(products: Product[], searchName: string): Product[] {
  const exactName = normalizeText(searchName);
  const sortedProducts = products
    .map((product) => {
      const name = normalizeText(product.name);
      return { product, sortKey: name === exactName ? 0 : name.length };
    })
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ product }) => product);
  const sortedIds = [...new Set(sortedProducts.map((product) => product.id))];
  const candidateIds = sortedIds.slice(0, MAX_CANDIDATE_COUNT);
  return sortedProducts.filter((product) => candidateIds.includes(product.id));
}

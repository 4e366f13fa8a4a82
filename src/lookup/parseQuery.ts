import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from "@/constants/limits";
import { parseBarcode } from "@/matching/barcodes";
import type { LookupRequest } from "@/types/lookup";

export type TypedQueryKind = "name" | "ingredient";

export type QueryError = "tooShort" | "tooLong" | "invalidBarcode";

type ParsedQuery = { request: LookupRequest; error?: undefined } | { error: QueryError };

/** A name of this many digits and nothing else is a mistyped barcode; "1664" is a product. */
const BARCODE_ATTEMPT_PATTERN = /^\p{N}{7,}$/u;

/** The rules of every field that takes a product name, a barcode or ingredient text. */
export function parseQuery(kind: TypedQueryKind, input: string): ParsedQuery {
  const query = input.normalize("NFC").trim();
  if (query.length > MAX_QUERY_LENGTH) return { error: "tooLong" };

  const lettersAndDigits = query.replace(/[^\p{L}\p{N}]/gu, "");
  if (lettersAndDigits.length < MIN_QUERY_LENGTH) return { error: "tooShort" };
  if (kind === "ingredient") return { request: { kind, query } };

  if (BARCODE_ATTEMPT_PATTERN.test(lettersAndDigits)) {
    const gtin = parseBarcode(lettersAndDigits);
    return gtin ? { request: { kind: "barcode", query: gtin } } : { error: "invalidBarcode" };
  }
  return { request: { kind, query: query.replace(/\s+/g, " ") } };
}

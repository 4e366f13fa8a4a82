import { isValid, minify, upcE } from "gtin";

import type { ScannedCode } from "@/types/camera";

export type ScanResult =
  { status: "valid"; gtin: string } | { status: "invalid" } | { status: "ignored" };

const GTIN_LENGTH = 14;
const BARCODE_DIGITS = /^(?:\d{8}|\d{12,14})$/;
const DIGIT_SEPARATORS = /[\s\u200b\u2010-\u2015-]/g;
const UPC_E_DIGITS = /^[01]\d{7}$/;
/** A Food QR code is a GS1 Digital Link, whose path holds the GTIN after `/01/`. */
const DIGITAL_LINK = /^https?:\/\/[^?#\s]+?\/01\/(\d{8,14})(?:[/?#]|$)/i;

/** Returns the GTIN-14 of `text`, or undefined unless it is one barcode with a valid check digit. */
export function parseBarcode(text: string): string | undefined {
  const digits = text.normalize("NFKC").replace(DIGIT_SEPARATORS, "");
  // Eight typed digits can be either EAN-8 or UPC-E.
  return parseGtin(digits) ?? parseUpcE(digits);
}

export function parseScannedCode({ type, data }: ScannedCode): ScanResult {
  const digits = type === "qr" ? DIGITAL_LINK.exec(data.trim())?.[1] : data;
  if (digits === undefined) return { status: "ignored" };

  const isCompressed = type === "upc_e" && digits.length === 8;
  const gtin = isCompressed ? parseUpcE(digits) : parseGtin(digits);
  return gtin === undefined ? { status: "invalid" } : { status: "valid", gtin };
}

/** Returns the 8, 12 or 13 digits that a pack prints for the GTIN-14 `gtin`. */
export function formatBarcode(gtin: string): string {
  return minify(gtin);
}

/** A shop assigns EAN-13 codes with prefixes 20 to 29 itself, so they identify no product. */
export function isInStoreCode(gtin: string): boolean {
  return gtin.startsWith("02");
}

/** GS1 Korea's prefix is 880, in EAN-13 and in EAN-8. */
export function isKoreanBarcode(gtin: string): boolean {
  return /^(?:\d|0{6})880/.test(gtin);
}

function parseGtin(digits: string): string | undefined {
  // Zeros pass the check digit, but providers use them for "no barcode".
  const isGtin = BARCODE_DIGITS.test(digits) && Number(digits) > 0 && isValid(digits);
  return isGtin ? digits.padStart(GTIN_LENGTH, "0") : undefined;
}

/** The check digit of a UPC-E code is that of the expanded code. */
function parseUpcE(digits: string): string | undefined {
  return UPC_E_DIGITS.test(digits) ? parseGtin(upcE.expand(digits)) : undefined;
}

import {
  formatBarcode,
  isInStoreCode,
  isKoreanBarcode,
  parseBarcode,
  parseScannedCode,
} from "./barcodes";

describe("parseBarcode", () => {
  it.each([
    ["EAN-13", "8800000000015", "08800000000015"],
    ["EAN-8", "12341238", "00000012341238"],
    ["UPC-A", "012345000010", "00012345000010"],
    ["UPC-A with a leading zero", "0012345000010", "00012345000010"],
    ["UPC-E", "07654325", "00076200005435"],
    ["GTIN-14", "08800000000015", "08800000000015"],
    ["spaces and hyphens", " 8 800000-000015 ", "08800000000015"],
    ["full-width digits", "８８０００００００００１５", "08800000000015"],
  ])("returns the GTIN-14 for %s", (_, text, expected) => {
    expect(parseBarcode(text)).toBe(expected);
  });

  it.each(["", "8800000000016", "88000000001", "S0036927297233", "미표시", "0000000000000"])(
    "refuses %j",
    (text) => {
      expect(parseBarcode(text)).toBeUndefined();
    },
  );
});

describe("parseScannedCode", () => {
  it.each([
    ["upc_e", "07654325", "00076200005435"],
    ["ean13", "012345000010", "00012345000010"],
    ["qr", "https://example.com/01/08800000000015?10=A7", "08800000000015"],
  ])("reads the %s code %s", (type, data, gtin) => {
    expect(parseScannedCode({ type, data })).toEqual({ status: "valid", gtin });
  });

  it.each([
    ["ean13", "8800000000016"],
    ["upc_e", "07654321"],
    ["qr", "https://example.com/01/08800000000016"],
  ])("reports the wrong check digit of the %s code %s", (type, data) => {
    expect(parseScannedCode({ type, data })).toEqual({ status: "invalid" });
  });

  it.each(["https://example.com/event", "https://example.com/2027/01/09", "8800000000015"])(
    "ignores the QR code %s",
    (data) => {
      expect(parseScannedCode({ type: "qr", data })).toEqual({ status: "ignored" });
    },
  );
});

it.each(["12341238", "012345000010", "8800000000015"])("formats %s as printed", (digits) => {
  expect(formatBarcode(parseBarcode(digits))).toBe(digits);
});

it.each([
  ["02012345012905", true],
  ["08800000000015", false],
  ["00212345000014", false],
])("isInStoreCode(%s) is %s", (gtin, expected) => {
  expect(isInStoreCode(gtin)).toBe(expected);
});

it.each([
  ["08800000000015", true],
  ["00000088012346", true],
  ["00880000000015", false],
])("isKoreanBarcode(%s) is %s", (gtin, expected) => {
  expect(isKoreanBarcode(gtin)).toBe(expected);
});

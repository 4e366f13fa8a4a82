import { parseBarcode } from "./barcodes";
import { matchRecalls } from "./matchRecalls";

const NOTICE = {
  id: "1",
  productName: "고소한 통밀 크래커(Wheat Cracker) 180g",
  manufacturer: "농업회사법인 (주)들녘식품 제2공장",
  barcodes: ["08800000000015", parseBarcode("0012345000010")],
  reportNo: "20200000000001",
  reason: "기준 규격 부적합",
  announcedAt: "2026-11-01",
};

const getBases = (query) => matchRecalls([NOTICE], [query]).map(({ matchBasis }) => matchBasis);

it("matches any of a notice's barcodes, whatever its leading zeros", () => {
  expect(matchRecalls([NOTICE], [{ barcode: parseBarcode("012345000010") }])).toEqual([
    {
      category: "recall",
      sourceRef: "1",
      matchBasis: "barcode",
      matchedTerm: "012345000010",
      notice: NOTICE,
    },
  ]);
});

it("matches the report number", () => {
  expect(getBases({ reportNo: NOTICE.reportNo })).toEqual(["reportNo"]);
});

it.each([
  ["no legal form or pack size", "고소한 통밀 크래커", "들녘식품"],
  ["another legal form and pack size", "고소한통밀크래커 60g x 3", "㈜들녘식품"],
  ["one different character", "고소한 통밀 크랙커", "들녘식품"],
  ["an address after the maker", "고소한 통밀 크래커", "들녘식품/경기도 이천시 들녘로 1"],
])("matches a name and manufacturer with %s", (_, productName, manufacturer) => {
  expect(getBases({ productName, manufacturer })).toEqual(["nameAndManufacturer"]);
});

it.each([
  "통밀 크래커",
  "wheat cracker",
  "고소한 통밀 크랙커",
  "들녘식품고소한통밀크랙커",
  "크래커 들녘",
  "고소한 통밀 크래커 오리지널",
  "바다마트 고소한 통밀 크래커",
  "통밀 크래커 200그램",
])("matches the typed name %j", (productName) => {
  expect(getBases({ productName })).toEqual(["nameOnly"]);
});

it.each([
  {},
  { barcode: "08800000000022" },
  { productName: "통밀 크래커", manufacturer: "바다제과" },
  { productName: "고소한 통밀 크래커", manufacturer: "바다제과", barcode: "08800000000022" },
  { productName: "고소한 통밀 크래커", manufacturer: "바다제과", reportNo: "20200000000002" },
  { productName: "들녘식품" },
  { productName: "치즈 크래커" },
  { productName: "밀" },
  { productName: "()" },
])("does not match %j", (query) => {
  expect(getBases(query)).toEqual([]);
});

it("matches an equal name from another maker by name only", () => {
  expect(getBases({ productName: "고소한 통밀 크래커", manufacturer: "바다제과" })).toEqual([
    "nameOnly",
  ]);
});

it("does not rule out a notice that has no barcode or report number", () => {
  const notice = { ...NOTICE, barcodes: [], reportNo: undefined };
  const query = {
    productName: "고소한 통밀 크래커",
    manufacturer: "바다제과",
    barcode: "08800000000022",
    reportNo: "20200000000002",
  };
  expect(matchRecalls([notice], [query])).toMatchObject([{ matchBasis: "nameOnly" }]);
});

it("finds a three-letter notice name at the start of a typed word", () => {
  expect(
    matchRecalls([{ ...NOTICE, productName: "콩가루" }], [{ productName: "볶은 콩가루" }]),
  ).toHaveLength(1);
});

it.each([
  ["콩가루", "땅콩가루"],
  ["캡슐", "비타민 캡슐"],
])("does not find the short notice name %j in %j", (noticeName, productName) => {
  expect(matchRecalls([{ ...NOTICE, productName: noticeName }], [{ productName }])).toEqual([]);
});

it("reports a notice once, with the strongest basis of any query", () => {
  const queries = [{ productName: "통밀 크래커" }, { barcode: "08800000000015" }];
  expect(matchRecalls([NOTICE], queries)).toMatchObject([{ matchBasis: "barcode" }]);
});

it("sorts by basis, then newest first", () => {
  const notices = [
    { ...NOTICE, id: "older", barcodes: [], announcedAt: "2026-11-02" },
    { ...NOTICE, id: "newer", barcodes: [], announcedAt: "2026-11-03" },
    { ...NOTICE, id: "barcode" },
  ];
  const matches = matchRecalls(notices, [{ barcode: "08800000000015", productName: "크래커" }]);
  expect(matches.map(({ sourceRef }) => sourceRef)).toEqual(["barcode", "newer", "older"]);
});

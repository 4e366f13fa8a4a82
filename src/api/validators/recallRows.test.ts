import { parseRecallRows } from "./recallRows";

const ROW = { RTRVLDSUSE_SEQ: "1", PRDTNM: "메밀국수", BSSHNM: "들녘식품", RTRVLPRVNS: "이물" };

function parseRow(fields) {
  return parseRecallRows([{ ...ROW, ...fields }])[0];
}

it.each([
  ["8800000000015", ["08800000000015"]],
  ["8800000000015, 8800000000022", ["08800000000015", "08800000000022"]],
  ["8800000000015(180g) 8800000000022(1kg)", ["08800000000015", "08800000000022"]],
  ["8 800000 000015", ["08800000000015"]],
  ["012345000010, 0012345000010", ["00012345000010"]],
  ["8800000000016", []],
  ["S8800000000015", []],
  ["미표시 제품", []],
  ["", []],
])("parses BRCDNO %p", (text, expectedBarcodes) => {
  expect(parseRow({ BRCDNO: text }).barcodes).toEqual(expectedBarcodes);
});

it.each(["데이터없음", "-", " ", null])("reads the placeholder %p as absent", (text) => {
  expect(parseRow({ MNFDT: text }).manufacturedText).toBeUndefined();
});

it("keeps the use-by text verbatim", () => {
  expect(parseRow({ DISTBTMLMT: "(소비기한) 2026-09-30" }).useByText).toBe("(소비기한) 2026-09-30");
});

it.each([
  ["2026-10-16 23:53:27.6", "2026-10-16"],
  ["2026-02-30 10:00:00", undefined],
  ["미상", undefined],
])("parses CRET_DTM %p", (text, expectedDate) => {
  expect(parseRow({ CRET_DTM: text }).announcedAt).toBe(expectedDate);
});

it("keeps a notice without a manufacturer or a reason", () => {
  expect(parseRow({ BSSHNM: "", RTRVLPRVNS: null })).toMatchObject({ id: "1" });
});

it.each([null, "text", {}, { ...ROW, PRDTNM: "" }])("drops only the malformed row %j", (row) => {
  expect(parseRecallRows([row, ROW])).toHaveLength(1);
});

import { parseImportBlockRows } from "./importBlockRows";

const ROW = {
  APPN_RELS_DVS: "Y",
  RAW_IRDNT_NM: " 요힘빈 ",
  RAW_IRDNT_ENG_NM: "Yohimbine",
  RAW_IRDNT_ETC_NM: "요힘베, Yohimbe\n",
  APPN_DT: "2023-07-03",
};

it("trims the provider's names", () => {
  expect(parseImportBlockRows([ROW])).toEqual([
    {
      koreanName: "요힘빈",
      englishName: "Yohimbine",
      aliasText: "요힘베, Yohimbe",
      blockedAt: "2023-07-03",
    },
  ]);
});

it("drops a lifted row", () => {
  expect(parseImportBlockRows([{ ...ROW, APPN_RELS_DVS: "N" }])).toEqual([]);
});

it("keeps a row without a status", () => {
  expect(parseImportBlockRows([{ ...ROW, APPN_RELS_DVS: null }])).toHaveLength(1);
});

it("reads a hyphen as no English name", () => {
  expect(parseImportBlockRows([{ ...ROW, RAW_IRDNT_ENG_NM: "-" }])[0].englishName).toBeUndefined();
});

it("drops only a malformed row", () => {
  expect(parseImportBlockRows([{ ...ROW, RAW_IRDNT_NM: null }, ROW])).toHaveLength(1);
});

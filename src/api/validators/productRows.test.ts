import { haccpRowSchema, reportRowSchema } from "./productRows";

describe("HACCP row", () => {
  function parseRow(fields) {
    return haccpRowSchema.parse({ prdlstNm: "메밀국수", ...fields });
  }

  it.each(["알수없음", "알 수 없음", "", undefined])("has no allergen field for %p", (allergy) => {
    expect(parseRow({ allergy }).allergenText).toBeUndefined();
  });

  it("keeps a text that holds more than a placeholder", () => {
    expect(parseRow({ rawmtrl: "땅콩(원산지 별도표기)" }).rawIngredients).toBe(
      "땅콩(원산지 별도표기)",
    );
  });

  it("keeps 없음 as an allergen statement", () => {
    expect(parseRow({ allergy: "없음" }).allergenText).toBe("없음");
  });

  it.each([
    "알수없음",
    "없음",
    "해당사항 없음",
    "_",
    "정보없음",
    "미확인",
    "별도표기",
    "제품 뒷면 참조",
  ])("has no ingredients for %p", (rawmtrl) => {
    expect(parseRow({ rawmtrl }).rawIngredients).toBe("");
  });

  it.each(["들녘식품_경기도 이천시", "들녘식품 / 경기도"])("removes the address of %p", (text) => {
    expect(parseRow({ manufacture: text }).manufacturer).toBe("들녘식품");
  });
});

describe("manufacturing report row", () => {
  function parseRow(fields) {
    return reportRowSchema.parse({
      PRDLST_NM: "메밀국수",
      PRDLST_REPORT_NO: "209900000001",
      ...fields,
    });
  }

  it("sorts the ingredients by RAWMTRL_ORDNO", () => {
    const record = parseRow({ RAWMTRL_NM: "소금, 밀가루, 메밀", RAWMTRL_ORDNO: "10,1,2" });
    expect(record.rawIngredients).toBe("밀가루, 메밀, 소금");
  });

  it("keeps the order when RAWMTRL_ORDNO has another length", () => {
    const record = parseRow({ RAWMTRL_NM: "간장(대두, 밀), 메밀", RAWMTRL_ORDNO: "2,1" });
    expect(record.rawIngredients).toBe("간장(대두, 밀), 메밀");
  });

  it("reads the intake cautions of C003", () => {
    expect(parseRow({ IFTKN_ATNT_MATR_CN: "우유 혼입 가능" }).cautionText).toBe("우유 혼입 가능");
  });
});

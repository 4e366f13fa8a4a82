import { getSampleRows } from "../../../dev/sources/sampleRows";
import {
  BARCODE_QUERY,
  NAME_QUERY,
  NOW,
  SHORT_TIMEOUT_MS,
  createRow,
  createRows,
  sendInSequence,
  sendNothing,
  sendRows,
  sendServerError,
  setUpLoopbackServer,
} from "../../../test/loopbackServer";

const INGREDIENTS = "getFoodQrProdRawmtrl02";
const ALLERGENS = "getFoodQrAllrgyInfo02";
const CAUTIONS = "getFoodQrIndctAttnInfo02";
const MANUFACTURERS = "getFoodQrProdMnfInfo02";

const server = setUpLoopbackServer();

function queryProductInfo(query = BARCODE_QUERY, options = {}) {
  return server.createSources(options).clients.productInfo.query(query);
}

function setRows(operation, ...rowFields) {
  server.handlers[operation] = sendRows(rowFields.map((fields) => createRow(operation, fields)));
}

it("joins the four operations into one record", async () => {
  expect((await queryProductInfo()).records).toMatchObject([
    {
      name: "들녘 메밀국수",
      manufacturer: "(주)들녘식품",
      barcode: "08800000000022",
      reportNo: "2099000100022",
      rawIngredients: "소맥분(밀:호주산), 메밀가루(메밀:국산) 30%, 감자전분, 정제소금",
      allergenText: "밀, 메밀",
      cautionText: "이 제품은 알류, 대두를 사용한 제품과 같은 제조시설에서 제조하고 있습니다.",
      recordDate: "2026-11-02",
    },
  ]);
});

it("joins ingredient rows in serial order, with a comma between them", async () => {
  setRows(INGREDIENTS, { RWMT_LTID_SN: "10", PRVW_CN: "크림" }, { RWMT_LTID_SN: 2, PRVW_CN: "밀" });
  expect((await queryProductInfo()).records[0].rawIngredients).toBe("밀,\n크림");
});

it("prefixes an ingredient row with its group name", async () => {
  setRows(INGREDIENTS, { RWMT_INDCT_GRCN: "땅콩소스", PRVW_CN: "견과류가공품" });
  expect((await queryProductInfo()).records[0].rawIngredients).toBe("땅콩소스: 견과류가공품");
});

it("has no allergen field for a label without allergen rows", async () => {
  setRows(ALLERGENS);
  expect((await queryProductInfo()).records[0].allergenText).toBeUndefined();
});

it("returns one record for each manufacturing report", async () => {
  setRows(MANUFACTURERS, { IMRPT_NO: "209900000001" }, { IMRPT_NO: "209900000002" });
  const { records } = await queryProductInfo();
  expect(records.map((record) => record.reportNo)).toEqual(["209900000001", "209900000002"]);
});

it("gives different IDs to different barcodes without a report number", async () => {
  server.defaultHandler = sendRows([]);
  setRows(MANUFACTURERS, { IMRPT_NO: "0" }, { IMRPT_NO: "0", BRCD_NO: "08800000000039" });
  const [first, second] = (await queryProductInfo(NAME_QUERY)).records;
  expect(first.id).not.toBe(second.id);
});

describe("editions", () => {
  beforeEach(() => {
    server.defaultHandler = sendRows([]);
  });

  it.each([
    ["20250101", "20270108", "empty"],
    ["20250101", "20270109", "ok"],
    ["202701090000", "999912312359", "ok"],
    ["20270110", "99991231", "empty"],
    [null, "", "ok"],
  ])("valid from %p to %p is %s on 2027-01-09", async (startDate, endDate, expectedState) => {
    setRows(INGREDIENTS, { VLD_BGNG_YMD: startDate, VLD_END_YMD: endDate });
    expect((await queryProductInfo()).state).toBe(expectedState);
  });

  it("uses the date in Korea", async () => {
    setRows(INGREDIENTS, { VLD_BGNG_YMD: "20270110" });
    const now = new Date("2027-01-09T15:00:00Z");
    expect((await queryProductInfo(BARCODE_QUERY, { now })).state).toBe("ok");
  });

  it("keeps each valid edition's rows apart", async () => {
    setRows(INGREDIENTS, { VER_NO: "1", PRVW_CN: "쌀" }, { VER_NO: "2", PRVW_CN: "쌀, 땅콩" });
    setRows(ALLERGENS, { VER_NO: 2, ALG_CSG_MTR_NM: "땅콩" });
    expect((await queryProductInfo()).records).toMatchObject([
      { rawIngredients: "쌀", allergenText: undefined },
      { rawIngredients: "쌀, 땅콩", allergenText: "땅콩" },
    ]);
  });
});

describe("incomplete labels", () => {
  function createAllergenRows(rowCount) {
    return createRows(ALLERGENS, rowCount, (index) => ({
      ALG_CSG_MTR_SN: index,
      ALG_CSG_MTR_NM: index === rowCount - 1 ? "땅콩" : "밀",
    }));
  }

  it.each([INGREDIENTS, ALLERGENS, CAUTIONS, MANUFACTURERS])(
    "returns error with the rest of the label when %s fails",
    async (operation) => {
      server.handlers[operation] = sendServerError;
      expect(await queryProductInfo()).toMatchObject({
        state: "error",
        records: [{ name: "들녘 메밀국수" }],
      });
    },
  );

  it("returns timeout with the rest of the label when one operation hangs", async () => {
    server.handlers[CAUTIONS] = sendNothing;
    const result = await queryProductInfo(BARCODE_QUERY, {
      timeouts: { queryMs: SHORT_TIMEOUT_MS },
    });
    expect(result).toMatchObject({ state: "timeout", records: [{ allergenText: "밀, 메밀" }] });
  });

  it("returns error when one allergen row is malformed", async () => {
    setRows(ALLERGENS, {}, { ALG_CSG_MTR_NM: "메밀" }, { ALG_CSG_MTR_NM: undefined });
    expect((await queryProductInfo()).state).toBe("error");
  });

  it("reads an allergen on the second page", async () => {
    server.handlers[ALLERGENS] = sendRows(createAllergenRows(501));
    expect(await queryProductInfo(NAME_QUERY)).toMatchObject({
      state: "ok",
      records: [{ allergenText: "밀, 땅콩" }],
    });
  });

  it("returns error when the second page fails", async () => {
    server.handlers[ALLERGENS] = sendInSequence(sendRows(createAllergenRows(501)), sendServerError);
    expect((await queryProductInfo(NAME_QUERY)).state).toBe("error");
  });

  it("returns error when allergen rows exceed the page limit", async () => {
    server.handlers[ALLERGENS] = sendRows(createAllergenRows(2501));
    expect((await queryProductInfo(NAME_QUERY)).state).toBe("error");
  });
});

describe.each([BARCODE_QUERY, NAME_QUERY])("ignored $kind filter", (query) => {
  it("discards the rows of other products", async () => {
    server.defaultHandler = (response, request) =>
      sendRows(getSampleRows(request.endpointName, NOW))(response, request);
    expect((await queryProductInfo(query)).records).toMatchObject([
      { name: "들녘 메밀국수", allergenText: "밀, 메밀" },
    ]);
  });

  it("returns error, not empty, when rows remain unread", async () => {
    const otherProduct = { BRCD_NO: "08800000000039", PRDCT_NM: "누룽지" };
    server.defaultHandler = sendRows([]);
    server.handlers[INGREDIENTS] = sendRows(createRows(INGREDIENTS, 3000, () => otherProduct));
    expect(await queryProductInfo(query)).toMatchObject({ state: "error", records: [] });
  });
});

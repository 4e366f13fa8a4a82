import {
  BARCODE_QUERY,
  NAME_QUERY,
  SHORT_TIMEOUT_MS,
  createRow,
  createRows,
  sendNothing,
  sendRows,
  sendServerError,
  setUpLoopbackServer,
} from "../../../test/loopbackServer";

const HACCP = "getCertImgListServiceV3";
const INGREDIENT_TEXT = createRow("C002").RAWMTRL_NM;

const server = setUpLoopbackServer();

function queryRawMaterial(query = BARCODE_QUERY, options = {}) {
  return server.createSources(options).clients.rawMaterial.query(query);
}

function setReportNames(names) {
  const rows = createRows("C002", names.length, (index) => ({
    PRDLST_REPORT_NO: String(209900000000 + index),
    PRDLST_NM: names[index],
  }));
  server.handlers.C002 = sendRows(rows);
  server.handlers[HACCP] = sendRows([]);
}

describe("by barcode", () => {
  it("sends the barcode to C005 as printed", async () => {
    await queryRawMaterial();
    expect(server.requests[0].filters).toEqual({ BAR_CD: "8800000000022" });
  });

  it("returns the HACCP label with the barcode", async () => {
    expect((await queryRawMaterial()).records).toMatchObject([
      { barcode: "08800000000022", rawIngredients: INGREDIENT_TEXT, allergenText: "밀, 메밀" },
    ]);
  });

  it("requests no manufacturing report when HACCP has the ingredients", async () => {
    await queryRawMaterial();
    expect(server.getEndpointNames()).toEqual(["C005", HACCP]);
  });

  it.each(["C002", "C006", "C003"])("falls back to %s", async (serviceId) => {
    server.handlers = { [HACCP]: sendRows([]), C002: sendRows([]) };
    server.handlers[serviceId] = sendRows([createRow("C002", { RAWMTRL_NM: "닭고기" })]);
    expect(await queryRawMaterial()).toMatchObject({
      state: "ok",
      records: [{ rawIngredients: "닭고기" }],
    });
  });

  it("keeps the allergen field of a HACCP label without ingredients", async () => {
    server.handlers[HACCP] = sendRows([createRow(HACCP, { rawmtrl: "알수없음" })]);
    expect((await queryRawMaterial()).records).toMatchObject([
      { rawIngredients: "", allergenText: "밀, 메밀" },
      { rawIngredients: INGREDIENT_TEXT },
    ]);
  });

  it("follows every report number of the barcode", async () => {
    server.handlers.C005 = sendRows([
      createRow("C005"),
      createRow("C005", { PRDLST_REPORT_NO: "2099000200031" }),
    ]);
    const { records } = await queryRawMaterial();
    expect(records.map((record) => record.allergenText)).toEqual(["밀, 메밀", "없음"]);
  });

  it("requests a repeated report number once", async () => {
    server.handlers.C005 = sendRows([createRow("C005"), createRow("C005", { PRMS_DT: "" })]);
    await queryRawMaterial();
    expect(server.getEndpointNames()).toEqual(["C005", HACCP]);
  });

  it("discards C005 rows of another barcode", async () => {
    server.handlers.C005 = sendRows([createRow("C005", { BAR_CD: "8800000000039" })]);
    expect(await queryRawMaterial()).toMatchObject({ state: "empty", records: [] });
  });

  it("returns error, not empty, for a full page of other barcodes", async () => {
    server.handlers.C005 = sendRows(createRows("C005", 300, () => ({ BAR_CD: "8800000000039" })));
    expect(await queryRawMaterial()).toMatchObject({ state: "error", records: [] });
  });

  it("discards rows of a report number that only starts with the requested one", async () => {
    server.handlers[HACCP] = sendRows([createRow(HACCP, { prdlstReportNo: "20990001000221" })]);
    server.handlers.C002 = sendRows([createRow("C002", { PRDLST_REPORT_NO: "20990001000221" })]);
    expect(await queryRawMaterial()).toMatchObject({
      state: "ok",
      records: [{ rawIngredients: "" }],
    });
  });

  it.each([
    ["error", sendServerError],
    ["timeout", sendNothing],
  ])("returns %s with the C005 name when the next step fails", async (state, handler) => {
    server.handlers = { [HACCP]: handler, C002: handler };
    const result = await queryRawMaterial(BARCODE_QUERY, {
      timeouts: { queryMs: SHORT_TIMEOUT_MS },
    });
    expect(result).toMatchObject({ state, records: [{ name: "들녘 메밀국수" }] });
  });

  it("returns error with the C002 ingredients when HACCP fails", async () => {
    server.handlers[HACCP] = sendServerError;
    expect(await queryRawMaterial()).toMatchObject({
      state: "error",
      records: [{ rawIngredients: INGREDIENT_TEXT }],
    });
  });

  it("returns ok when C002 fails and C006 has the report", async () => {
    server.handlers = {
      [HACCP]: sendRows([]),
      C002: sendServerError,
      C006: sendRows([createRow("C002")]),
    };
    expect((await queryRawMaterial()).state).toBe("ok");
  });
});

describe("by name", () => {
  async function findNames(name) {
    const { records } = await queryRawMaterial({ kind: "name", name });
    return records.map((record) => record.name);
  }

  it("prefers the HACCP label to the report of the same product", async () => {
    expect((await queryRawMaterial(NAME_QUERY)).records).toMatchObject([
      { allergenText: "밀, 메밀" },
    ]);
  });

  it.each([HACCP, "C002"])("returns error with the other records when %s fails", async (name) => {
    server.handlers[name] = sendServerError;
    expect(await queryRawMaterial(NAME_QUERY)).toMatchObject({
      state: "error",
      records: [{ name: "들녘 메밀국수" }],
    });
  });

  it("sorts the exact name first, then the shortest", async () => {
    setReportNames(["강원도 메밀국수", "생메밀국수", "메밀 국수"]);
    expect(await findNames("메밀국수")).toEqual(["메밀 국수", "생메밀국수", "강원도 메밀국수"]);
  });

  it("returns at most 20 products", async () => {
    setReportNames(Array(21).fill("메밀국수"));
    expect(await findNames("메밀국수")).toHaveLength(20);
  });

  it("sends the longest word to C002", async () => {
    await findNames("들녘 메밀국수");
    const request = server.requests.find(({ endpointName }) => endpointName === "C002");
    expect(request.filters).toEqual({ PRDLST_NM: "메밀국수" });
  });

  it("discards rows that lack one of the words", async () => {
    setReportNames(["봉평 메밀국수", "제주 메밀국수", "누룽지"]);
    expect(await findNames("봉평 메밀국수")).toEqual(["봉평 메밀국수"]);
  });

  it("accepts the manufacturer typed beside the name", async () => {
    setReportNames(["메밀국수"]);
    expect(await findNames("들녘 메밀국수")).toEqual(["메밀국수"]);
  });

  it("finds an exact name on the second HACCP page", async () => {
    const rows = createRows(HACCP, 101, (index) => ({
      prdlstReportNo: String(209900000000 + index),
      prdlstNm: index === 100 ? "메밀국수" : `메밀국수 ${index}`,
    }));
    server.handlers[HACCP] = sendRows(rows);
    expect((await findNames("메밀국수"))[0]).toBe("메밀국수");
  });

  it("returns ok for a truncated search with candidates", async () => {
    setReportNames(Array(300).fill("메밀국수"));
    expect((await queryRawMaterial(NAME_QUERY)).state).toBe("ok");
  });

  it("returns error, not empty, for a truncated search without candidates", async () => {
    setReportNames(Array(300).fill("누룽지"));
    expect((await queryRawMaterial(NAME_QUERY)).state).toBe("error");
  });
});

import { PRODUCT_SOURCE_IDS, productSchema } from "@/types/records";
import { SOURCE_IDS } from "@/types/sources";

import {
  BARCODE_QUERY,
  NAME_QUERY,
  NOW,
  SHORT_TIMEOUT_MS,
  sendBody,
  sendEndlessBody,
  sendNothing,
  sendRows,
  sendServerError,
  setUpLoopbackServer,
} from "../../test/loopbackServer";

const NO_KEYS = { mfdsApiKey: undefined, dataPortalApiKey: undefined };

const server = setUpLoopbackServer();

function sendQuotaError(response, { gateway, endpointName }) {
  const body =
    gateway === "mfds"
      ? { [endpointName]: { total_count: "0", RESULT: { CODE: "INFO-300" } } }
      : { OpenAPI_ServiceResponse: { cmmMsgHeader: { returnReasonCode: "22" } } };
  sendBody(body)(response);
}

describe.each(SOURCE_IDS)("%s", (sourceId) => {
  function querySource(options) {
    return server.createSources(options).clients[sourceId].query(BARCODE_QUERY);
  }

  it("returns ok with records", async () => {
    expect(await querySource()).toMatchObject({
      state: "ok",
      records: expect.arrayContaining([expect.anything()]),
      fetchedAt: NOW.toISOString(),
    });
  });

  it.each([
    ["HTTP 500", sendServerError],
    ["HTTP 401", sendBody("Unauthorized", 401)],
    ["HTML under HTTP 200", sendBody("<script>alert('인증키가 유효하지 않습니다');</script>")],
    ["an empty body", sendBody("")],
    ["truncated JSON", sendBody('{"header":{"resultCode":"00"')],
    ["an unknown JSON shape", sendBody({ items: [] })],
    ["a connection reset", (response) => response.destroy()],
  ])("returns error for %s", async (_, handler) => {
    server.defaultHandler = handler;
    expect(await querySource()).toMatchObject({ state: "error", records: [] });
  });

  it("returns quotaExceeded for a quota code under HTTP 200", async () => {
    server.defaultHandler = sendQuotaError;
    expect(await querySource()).toMatchObject({ state: "error", reason: "quotaExceeded" });
  });

  it.each([
    ["the server hangs", sendNothing],
    ["the body trickles past the timeout", sendEndlessBody],
  ])("returns timeout when %s", async (_, handler) => {
    server.defaultHandler = handler;
    const result = await querySource({ timeouts: { queryMs: SHORT_TIMEOUT_MS } });
    expect(result.state).toBe("timeout");
  });

  it.each([
    ["offline", { isOnline: false }],
    ["notConfigured", { config: NO_KEYS }],
  ])("returns error with reason %s without a request", async (reason, options) => {
    expect(await querySource(options)).toMatchObject({ state: "error", reason });
    expect(server.requests).toEqual([]);
  });

  it("percent-encodes the key exactly once", async () => {
    await querySource({ config: { mfdsApiKey: "a+b/c==", dataPortalApiKey: "a+b/c==" } });
    expect(server.requests[0].apiKey).toBe("a+b/c==");
  });

  it.each([
    ["a connection error", (response) => response.destroy()],
    ["a body that quotes the URL", (response) => sendBody(response.req.url, 404)(response)],
    [
      "a code that quotes the key",
      sendBody({ RESULT: { CODE: "secret" }, header: { resultCode: "secret" } }),
    ],
  ])("keeps the key and the URL out of the message for %s", async (_, handler) => {
    server.defaultHandler = handler;
    const config = { mfdsApiKey: "secret", dataPortalApiKey: "secret" };
    expect((await querySource({ config })).message).not.toMatch(/secret|127\.0\.0\.1|\//);
  });
});

describe.each(PRODUCT_SOURCE_IDS)("%s", (sourceId) => {
  function querySource(query, options) {
    return server.createSources(options).clients[sourceId].query(query);
  }

  it.each([BARCODE_QUERY, NAME_QUERY])("returns empty for an unknown $kind", async (query) => {
    server.defaultHandler = sendRows([]);
    expect(await querySource(query)).toEqual({
      state: "empty",
      records: [],
      fetchedAt: NOW.toISOString(),
    });
  });

  it.each([BARCODE_QUERY, NAME_QUERY])(
    "uses the report number as the ID by $kind",
    async (query) => {
      expect((await querySource(query)).records).toMatchObject([{ id: "2099000100022", sourceId }]);
    },
  );

  it("returns records that the storage schema accepts", async () => {
    const [product] = (await querySource(BARCODE_QUERY)).records;
    expect(productSchema.parse(product)).toEqual(product);
  });

  describe.each([
    ["notNeeded", { kind: "ingredient" }],
    ["inStoreCode", { kind: "barcode", gtin: "02012345012905" }],
  ])("reason %s", (reason, query) => {
    it("sends no request", async () => {
      await querySource(query);
      expect(server.requests).toEqual([]);
    });

    it("is empty even when offline and unconfigured", async () => {
      const result = await querySource(query, { isOnline: false, config: NO_KEYS });
      expect(result).toMatchObject({ state: "empty", reason });
    });
  });

  it("sends no request for a name without searchable characters", async () => {
    await querySource({ kind: "name", name: "\ud83d \ud83d" });
    expect(server.requests).toEqual([]);
  });
});

describe.each([
  ["productInfo", "getFoodQrProdRawmtrl02", "prdct_nm", { type: "json" }],
  ["rawMaterial", "getCertImgListServiceV3", "prdlstNm", { returnType: "json" }],
  ["rawMaterial", "C002", "PRDLST_NM", {}],
])("%s name filter of %s", (sourceId, endpointName, filterName, otherParams) => {
  it.each([
    ["URL delimiters", "a/b&c=d?e#f%g+h", "a/b&c=d?e#f%g+h"],
    ["dot segments", "../../I0490", "../../I0490"],
    ["percent escapes", "100%25%2F", "100%25%2F"],
    ["full-width characters", "Ｍ＆Ｍ／２", "M&M/2"],
    ["decomposed Hangul", "메밀국수".normalize("NFD"), "메밀국수"],
    ["Korean symbols", "㈜밀ㆍ콩", "㈜밀ㆍ콩"],
    ["lone surrogates", "국\udc00수🍜\ud83d", "국수🍜"],
  ])("carries %s as one value", async (_, name, expectedValue) => {
    await server.createSources().clients[sourceId].query({ kind: "name", name });
    const { filters } = server.requests.find((request) => request.endpointName === endpointName);
    expect(filters).toEqual({ ...otherParams, [filterName]: expectedValue });
  });
});

import { subHours } from "date-fns/subHours";

import { createMemoryStorage } from "../../../dev/services/memoryStorage";
import {
  BARCODE_QUERY,
  NOW,
  SHORT_TIMEOUT_MS,
  createRows,
  sendBody,
  sendEndlessBody,
  sendInSequence,
  sendNothing,
  sendRows,
  sendSampleRows,
  sendServerError,
  setUpLoopbackServer,
} from "../../../test/loopbackServer";

const server = setUpLoopbackServer();

describe.each([
  {
    sourceId: "recall",
    endpointName: "I0490",
    idField: "RTRVLDSUSE_SEQ",
    pageSize: 1000,
    quotaBody: { I0490: { total_count: "0", RESULT: { CODE: "INFO-320" } } },
    createBody: (row, totalCount) => ({
      I0490: { total_count: String(totalCount), row, RESULT: { CODE: "INFO-000" } },
    }),
  },
  {
    sourceId: "importBlock",
    endpointName: "getBlockRawIrdntInfo",
    idField: "RAW_IRDNT_NM",
    pageSize: 500,
    quotaBody: "<cmmMsgHeader><returnReasonCode>22</returnReasonCode></cmmMsgHeader>",
    createBody: (items, totalCount) => ({
      header: { resultCode: "00" },
      body: { totalCount, items },
    }),
  },
])("$sourceId", ({ sourceId, endpointName, idField, pageSize, quotaBody, createBody }) => {
  let storage;

  beforeEach(() => {
    storage = createMemoryStorage();
  });

  /** Each call stands for one launch of the app over the same storage. */
  function createSource(options) {
    const { clients, lists } = server.createSources({ storage, ...options });
    return { ...lists[sourceId], query: () => clients[sourceId].query(BARCODE_QUERY) };
  }

  function createListRows(rowCount) {
    return createRows(endpointName, rowCount, (index) => ({ [idField]: `row${index}` }));
  }

  async function seedCache(ageHours) {
    const source = createSource({ now: subHours(NOW, ageHours) });
    await source.refreshStaleList();
    server.requests = [];
    return source.readList();
  }

  /** Resolves, when the request arrives, with a function that answers it. */
  function interceptRequest() {
    return new Promise((resolve) => {
      server.defaultHandler = (response, request) =>
        resolve(() => sendSampleRows(response, request));
    });
  }

  it("answers from a fresh cache without a request", async () => {
    const { entries, fetchedAt } = await seedCache(23);
    expect(await createSource().query()).toEqual({ state: "ok", records: entries, fetchedAt });
    expect(server.requests).toEqual([]);
  });

  it("refreshes a cache that is 24 hours old", async () => {
    await seedCache(24);
    expect((await createSource().query()).fetchedAt).toBe(NOW.toISOString());
  });

  it.each([1, 500])("answers offline from a cache that is %i hours old", async (ageHours) => {
    const { entries, fetchedAt } = await seedCache(ageHours);
    const result = await createSource({ isOnline: false }).query();
    expect(result).toEqual({ state: "ok", reason: "offline", records: entries, fetchedAt });
  });

  it("does not refresh while offline", async () => {
    await createSource({ isOnline: false }).refreshStaleList();
    expect(server.requests).toEqual([]);
  });

  it("returns error with the stale records when the download fails", async () => {
    const { entries } = await seedCache(48);
    server.defaultHandler = sendServerError;
    expect(await createSource().query()).toMatchObject({ state: "error", records: entries });
  });

  it("returns error for an empty download", async () => {
    server.defaultHandler = sendRows([]);
    expect((await createSource().query()).state).toBe("error");
  });

  it.each([
    ["HTTP 500", sendServerError],
    ["HTML under HTTP 200", sendBody("<html></html>")],
    ["a quota code under HTTP 200", sendBody(quotaBody)],
    ["a hang", sendNothing],
    ["a body that trickles past the timeout", sendEndlessBody],
    ["an empty list", sendRows([])],
    ["mostly malformed rows", sendRows([...createListRows(1), {}, null])],
    ["5 rows of 379", sendBody(createBody(createListRows(5), 379))],
    [
      "a failed second page",
      sendInSequence(sendRows(createListRows(pageSize + 1)), sendServerError),
    ],
    ["a missing second page", sendInSequence(sendRows(createListRows(pageSize * 2)), sendRows([]))],
  ])("keeps the cache after %s", async (_, handler) => {
    const staleList = await seedCache(48);
    server.defaultHandler = handler;
    await createSource({ timeouts: { downloadMs: SHORT_TIMEOUT_MS } }).refreshStaleList();
    expect(await createSource().readList()).toEqual(staleList);
  });

  it.each([pageSize, pageSize + 1])("downloads all of %i rows", async (rowCount) => {
    server.defaultHandler = sendRows(createListRows(rowCount));
    expect((await createSource().query()).records).toHaveLength(rowCount);
  });

  it("keeps the other rows when one is malformed", async () => {
    server.defaultHandler = sendRows([{}, ...createListRows(2)]);
    expect((await createSource().query()).records).toHaveLength(2);
  });

  it("shares one download between callers", async () => {
    const source = createSource();
    await Promise.all([source.refreshStaleList(), source.query(), source.query()]);
    expect(server.requests).toHaveLength(1);
  });

  it("fills the cache from a download that outlasts the query", async () => {
    const interceptedRequest = interceptRequest();
    const source = createSource({ timeouts: { queryMs: 1 } });
    await source.query();
    const sendResponse = await interceptedRequest;
    sendResponse();
    await source.refreshStaleList();
    expect(await createSource().readList()).toBeDefined();
  });

  it("returns one array instance for each version of the list", async () => {
    await seedCache(1);
    const source = createSource();
    expect((await source.readList()).entries).toBe((await source.query()).records);
  });

  it("serves the list from memory when the storage write fails", async () => {
    jest.spyOn(storage, "setItem").mockRejectedValue(new Error("Disk full"));
    const source = createSource();
    const { records } = await source.query();
    expect((await source.readList()).entries).toBe(records);
  });

  it("reads storage again after a failed read", async () => {
    const cachedList = await seedCache(1);
    jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("Database locked"));
    const source = createSource();
    await source.readList();
    expect(await source.readList()).toEqual(cachedList);
  });

  it("downloads the list when the stored value is corrupt", async () => {
    jest.spyOn(storage, "getItem").mockResolvedValue("{");
    expect((await createSource().query()).state).toBe("ok");
  });

  it("deletes the list from memory and storage", async () => {
    const source = createSource();
    await source.query();
    await source.deleteList();
    expect(await source.readList()).toBeUndefined();
  });

  it("stores nothing from a download that was running during deleteList", async () => {
    const interceptedRequest = interceptRequest();
    const source = createSource();
    const refresh = source.refreshStaleList();
    const sendResponse = await interceptedRequest;
    await source.deleteList();
    sendResponse();
    await refresh;
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

it("accepts a recall list whose total_count is slightly too high", async () => {
  const row = createRows("I0490", 390, (index) => ({ RTRVLDSUSE_SEQ: String(index) }));
  server.handlers.I0490 = sendBody({
    I0490: { total_count: "393", row, RESULT: { CODE: "INFO-000" } },
  });
  expect((await server.createSources().clients.recall.query(BARCODE_QUERY)).state).toBe("ok");
});

import {
  BARCODE_QUERY,
  NAME_QUERY,
  SHORT_TIMEOUT_MS,
  sendBody,
  sendInSequence,
  sendNothing,
  sendSampleRows,
  sendServerError,
  setUpLoopbackServer,
} from "../../../test/loopbackServer";

const SHORT_TIMEOUT = { timeouts: { queryMs: SHORT_TIMEOUT_MS } };

const server = setUpLoopbackServer();

describe("queue", () => {
  it("sends one request at a time", async () => {
    const events = [];
    server.handlers.C002 = (response, request) => {
      events.push("request");
      setTimeout(() => {
        events.push("response");
        sendSampleRows(response, request);
      }, 50);
    };
    const { rawMaterial } = server.createSources().clients;
    await Promise.all([rawMaterial.query(NAME_QUERY), rawMaterial.query(NAME_QUERY)]);
    expect(events).toEqual(["request", "response", "request", "response"]);
  });

  it.each([BARCODE_QUERY, NAME_QUERY])(
    "sends the recall list before a $kind request of the same tick",
    async (query) => {
      const { rawMaterial, recall } = server.createSources().clients;
      await Promise.all([rawMaterial.query(query), recall.query(query)]);
      expect(server.requests.find(({ gateway }) => gateway === "mfds").endpointName).toBe("I0490");
    },
  );

  it("does not download the recall list for a product query alone", async () => {
    await server.createSources().clients.rawMaterial.query(BARCODE_QUERY);
    expect(server.getEndpointNames()).not.toContain("I0490");
  });

  it("continues after the recall download fails", async () => {
    server.handlers.I0490 = sendServerError;
    const { clients, lists } = server.createSources();
    lists.recall.refreshStaleList();
    expect((await clients.rawMaterial.query(BARCODE_QUERY)).state).toBe("ok");
  });

  it("counts time in the queue towards the timeout", async () => {
    server.handlers.I0490 = sendNothing;
    const { clients, lists } = server.createSources(SHORT_TIMEOUT);
    lists.recall.refreshStaleList();
    expect((await clients.rawMaterial.query(BARCODE_QUERY)).state).toBe("timeout");
  });

  it("does not send a request whose deadline has passed", async () => {
    server.handlers.I0490 = sendNothing;
    const { clients, lists } = server.createSources(SHORT_TIMEOUT);
    lists.recall.refreshStaleList();
    await clients.rawMaterial.query(BARCODE_QUERY);
    await lists.recall.deleteList();
    await clients.rawMaterial.query(NAME_QUERY);
    expect(server.getEndpointNames()).not.toContain("C005");
  });

  it("is released by a request that timed out", async () => {
    server.handlers.C005 = sendNothing;
    const { rawMaterial, recall } = server.createSources(SHORT_TIMEOUT).clients;
    await rawMaterial.query(BARCODE_QUERY);
    expect((await recall.query(BARCODE_QUERY)).state).toBe("ok");
  });

  it("does not block the data portal", async () => {
    server.handlers.I0490 = sendNothing;
    const { clients, lists } = server.createSources();
    lists.recall.refreshStaleList();
    expect((await clients.productInfo.query(BARCODE_QUERY)).state).toBe("ok");
  });
});

describe("retry", () => {
  const sendKeyInUse = sendBody({ RESULT: { CODE: "INFO-500" } });

  function queryRecalls() {
    return server.createSources().clients.recall.query(BARCODE_QUERY);
  }

  it("repeats a request when the key is in use", async () => {
    server.handlers.I0490 = sendInSequence(sendKeyInUse, sendSampleRows);
    expect((await queryRecalls()).state).toBe("ok");
  });

  it("returns error after three attempts", async () => {
    server.handlers.I0490 = sendKeyInUse;
    expect((await queryRecalls()).state).toBe("error");
    expect(server.requests).toHaveLength(3);
  });

  it("does not repeat a request after a quota code", async () => {
    server.handlers.I0490 = sendBody({ RESULT: { CODE: "ERROR-503" } });
    await queryRecalls();
    expect(server.requests).toHaveLength(1);
  });
});

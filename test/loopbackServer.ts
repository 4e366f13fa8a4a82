import { once } from "node:events";
import { createServer } from "node:http";

import { createSources } from "@/api/createSources";

import { createMemoryStorage } from "../dev/services/memoryStorage";
import { createPageBody, filterRows, parseProviderRequest } from "../dev/sources/providerProtocol";
import { SAMPLE_SOURCE_CONFIG } from "../dev/sources/sampleAdapter";
import { getSampleRows } from "../dev/sources/sampleRows";

export const NOW = new Date("2027-01-09T05:32:00Z");

/** For a test that waits for a timeout. Requests that do answer must fit in it on a busy machine. */
export const SHORT_TIMEOUT_MS = 500;

/** 들녘 메밀국수, the sample product that every dataset lists. */
export const BARCODE_QUERY = { kind: "barcode", gtin: "08800000000022" };
export const NAME_QUERY = { kind: "name", name: "메밀국수" };

/** Returns that product's first row of an endpoint, or a list's first row, with `fields` set. */
export function createRow(endpointName, fields = {}) {
  const rows = getSampleRows(endpointName, NOW);
  const productRow = rows.find((row) => Object.values(row).includes("들녘 메밀국수"));
  return { ...(productRow ?? rows[0]), ...fields };
}

export function createRows(endpointName, rowCount, getFields) {
  const row = createRow(endpointName);
  return Array.from({ length: rowCount }, (_, index) => ({ ...row, ...getFields(index) }));
}

// Handlers, called with the Node response and the parsed provider request.

export function sendBody(body, status = 200) {
  return (response) => {
    response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
  };
}

/** Pages `rows` and ignores the request's filter. */
export function sendRows(rows) {
  return (response, request) => sendBody(createPageBody(rows, request))(response);
}

export function sendSampleRows(response, request) {
  sendRows(filterRows(getSampleRows(request.endpointName, NOW), request))(response, request);
}

export const sendServerError = sendBody("Internal Server Error", 500);

export function sendNothing() {}

export function sendEndlessBody(response) {
  response.writeHead(200).write("{");
  const timer = setInterval(() => response.write(" "), 20);
  response.on("close", () => clearInterval(timer));
}

/** Uses one handler for each request, and repeats the last. */
export function sendInSequence(...handlers) {
  return (response, request) => {
    const handler = handlers.length > 1 ? handlers.shift() : handlers[0];
    handler(response, request);
  };
}

/**
 * Runs both gateways on 127.0.0.1 for each test of the calling file. An endpoint answers with the
 * sample rows unless `handlers[endpointName]` or `defaultHandler` is set.
 */
export function setUpLoopbackServer() {
  const server = {};
  const createdSources = [];
  let httpServer;

  beforeEach(async () => {
    Object.assign(server, { handlers: {}, defaultHandler: sendSampleRows, requests: [] });
    httpServer = createServer(({ url }, response) => {
      const request = parseProviderRequest(url);
      server.requests.push(request);
      (server.handlers[request.endpointName] ?? server.defaultHandler)(response, request);
    });
    await once(httpServer.listen(0, "127.0.0.1"), "listening");
  });

  afterEach(async () => {
    const lists = createdSources.splice(0).flatMap((sources) => Object.values(sources.lists));
    await Promise.all(lists.map((list) => list.deleteList()));
    httpServer.close().closeAllConnections();
    await once(httpServer, "close");
  });

  server.getEndpointNames = () => server.requests.map((request) => request.endpointName);

  server.createSources = ({
    config,
    timeouts,
    storage = createMemoryStorage(),
    now = NOW,
    isOnline = true,
  } = {}) => {
    const origin = `http://127.0.0.1:${httpServer.address().port}`;
    const sources = createSources({
      config: {
        ...SAMPLE_SOURCE_CONFIG,
        ...config,
        mfdsBaseUrl: origin,
        dataPortalBaseUrl: origin,
      },
      storage,
      clock: { getNow: () => now },
      network: { getState: () => ({ isOnline }) },
      timeouts: { queryMs: 10_000, downloadMs: 60_000, retryDelayMs: 1, ...timeouts },
    });
    createdSources.push(sources);
    return sources;
  };

  return server;
}

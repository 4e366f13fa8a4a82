// A .tsx test runs under the iOS and Android presets, as the App's acceptance tests do.
import { createSources } from "@/api/createSources";
import { SOURCE_TIMEOUT_MS } from "@/constants/limits";
import { parseBarcode } from "@/matching/barcodes";
import { SOURCE_IDS } from "@/types/sources";

import { createMemoryStorage } from "../services/memoryStorage";
import { SAMPLE_SOURCE_CONFIG, createSampleAdapter } from "./sampleAdapter";
import { SAMPLE_PRODUCTS } from "./sampleProducts";

const NOODLE_QUERY = { kind: "barcode", gtin: "08800000000022" };

function createSampleClients({ modes = {}, latencyMs = 0 } = {}) {
  const clock = { getNow: () => new Date("2027-01-09T05:32:00Z") };
  const getSourceMode = (sourceId) => modes[sourceId] ?? "records";
  return createSources({
    config: SAMPLE_SOURCE_CONFIG,
    storage: createMemoryStorage(),
    clock,
    network: { getState: () => ({ isOnline: true }) },
    adapter: createSampleAdapter({ getSourceMode, clock, latencyMs }),
  }).clients;
}

async function findProducts(query) {
  const { productInfo, rawMaterial } = createSampleClients();
  const results = await Promise.all([productInfo.query(query), rawMaterial.query(query)]);
  return results.flatMap((result) => result.records);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(SOURCE_IDS)("%s", (sourceId) => {
  function querySource(mode, latencyMs = 0) {
    const clients = createSampleClients({ modes: { [sourceId]: mode }, latencyMs });
    return clients[sourceId].query(NOODLE_QUERY);
  }

  it("returns ok in records mode", async () => {
    expect((await querySource("records")).state).toBe("ok");
  });

  it("returns no records in empty mode", async () => {
    expect((await querySource("empty")).records).toEqual([]);
  });

  it("returns error in serverError mode", async () => {
    expect((await querySource("serverError")).state).toBe("error");
  });

  it("returns timeout after SOURCE_TIMEOUT_MS in hang mode", async () => {
    const result = querySource("hang");
    await jest.advanceTimersByTimeAsync(SOURCE_TIMEOUT_MS);
    expect((await result).state).toBe("timeout");
  });

  it("answers after its latency", async () => {
    const result = querySource("records", 300);
    await jest.advanceTimersByTimeAsync(600);
    expect((await result).state).toBe("ok");
  });

  it("leaves no timer after it answers", async () => {
    await querySource("records");
    expect(jest.getTimerCount()).toBe(0);
  });
});

it("applies one timeout to the whole raw-material chain", async () => {
  const result = createSampleClients({ latencyMs: 6000 }).rawMaterial.query(NOODLE_QUERY);
  await jest.advanceTimersByTimeAsync(SOURCE_TIMEOUT_MS);
  expect((await result).state).toBe("timeout");
});

describe.each(SAMPLE_PRODUCTS)("$id", ({ barcode, record }) => {
  it("has a valid barcode", () => {
    expect(parseBarcode(barcode)).toBeDefined();
  });

  it("returns the ingredient text of its record, if it has one", async () => {
    const [product] = await findProducts({ kind: "barcode", gtin: parseBarcode(barcode) });
    expect(product?.rawIngredients).toBe(record?.ingredientText);
  });
});

it("finds four products for the name nut crunch", async () => {
  expect(await findProducts({ kind: "name", name: "nut crunch" })).toHaveLength(4);
});

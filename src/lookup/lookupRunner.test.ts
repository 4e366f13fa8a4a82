import { setImmediate } from "node:timers/promises";

import { createLookupRepository } from "@/db/lookupRepository";
import { SOURCE_IDS } from "@/types/sources";

import { createMemoryStorage } from "../../dev/services/memoryStorage";
import { GTIN, TIMESTAMP, buildProduct } from "../../test/lookupFixtures";
import { createLookupRunner } from "./lookupRunner";
import { toggleChecklistItem, toggleSaved } from "./lookupUpdates";
import { getSelectedProducts } from "./products";

const ID = "lookup";
const BARCODE_REQUEST = { kind: "barcode", query: GTIN };
const NAME_REQUEST = { kind: "name", query: "과자" };

/** Returns a runner whose sources answer only when the test calls `answerSource`. */
function createTestRunner() {
  const resolvers = Object.fromEntries(SOURCE_IDS.map((sourceId) => [sourceId, []]));
  const clients = Object.fromEntries(
    SOURCE_IDS.map((sourceId) => [
      sourceId,
      { query: jest.fn(() => new Promise((resolve) => resolvers[sourceId].push(resolve))) },
    ]),
  );
  const list = { readList: jest.fn(async () => ({ entries: [], fetchedAt: TIMESTAMP })) };
  const storage = createMemoryStorage();
  const lookups = createLookupRepository(storage, jest.fn());
  const runner = createLookupRunner(
    {
      sources: { clients, lists: { recall: list, importBlock: list } },
      clock: { getNow: () => new Date(TIMESTAMP) },
      createId: () => ID,
    },
    lookups,
  );

  /** Answers the source's oldest open request. */
  async function answerSource(sourceId, state, records = []) {
    resolvers[sourceId].shift()({ state, records, fetchedAt: TIMESTAMP });
    await setImmediate();
  }

  return { runner, lookups, storage, clients, list, answerSource };
}

it("queries all four sources before any answers", async () => {
  const { runner, clients } = createTestRunner();

  await runner.startLookup(BARCODE_REQUEST);

  expect(SOURCE_IDS.map((sourceId) => clients[sourceId].query.mock.calls.length)).toEqual([
    1, 1, 1, 1,
  ]);
});

it("passes no ingredient text to a source", async () => {
  const { runner, clients } = createTestRunner();

  await runner.startLookup({ kind: "ingredient", query: "wheat flour" });

  expect(clients.productInfo.query).toHaveBeenCalledWith({ kind: "ingredient" });
});

describe("a source that answers late", () => {
  it("keeps a tick and Save", async () => {
    const { runner, lookups, answerSource } = createTestRunner();
    await runner.startLookup(BARCODE_REQUEST);
    void lookups.updateLookup(ID, toggleSaved);
    void lookups.updateLookup(ID, (lookup) => toggleChecklistItem(lookup, "useByDate"));

    await answerSource("productInfo", "ok", [buildProduct()]);

    expect(await lookups.getLookup(ID)).toMatchObject({
      saved: true,
      checklistState: { useByDate: true },
      products: [buildProduct()],
    });
  });

  it("does not restore a deleted lookup", async () => {
    const { runner, lookups, storage, answerSource } = createTestRunner();
    await runner.startLookup(BARCODE_REQUEST);
    await lookups.deleteLookups([ID]);

    await answerSource("productInfo", "ok", [buildProduct()]);

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it("is discarded when the user has changed the query since", async () => {
    const { runner, lookups, answerSource } = createTestRunner();
    await runner.startLookup(NAME_REQUEST);
    await runner.setBarcode(ID, GTIN);

    await answerSource("productInfo", "ok", [buildProduct()]);

    expect((await lookups.getLookup(ID)).products).toEqual([]);
  });
});

it("discards an earlier answer that arrives while the new query is being stored", async () => {
  const { runner, lookups, answerSource } = createTestRunner();
  await runner.startLookup(NAME_REQUEST);

  await Promise.all([
    runner.setBarcode(ID, GTIN),
    answerSource("productInfo", "ok", [buildProduct()]),
  ]);

  expect((await lookups.getLookup(ID)).products).toEqual([]);
});

describe("a refresh", () => {
  async function refreshSelectedProduct(product = buildProduct()) {
    const context = createTestRunner();
    const { runner, lookups, answerSource } = context;
    await runner.startLookup(NAME_REQUEST);
    await answerSource("productInfo", "ok", [product]);
    await runner.selectProduct(ID, product.id);
    await runner.setUserText(ID, "우유 함유");
    await lookups.updateLookup(ID, (lookup) =>
      toggleChecklistItem(toggleSaved(lookup), "useByDate"),
    );
    await runner.refreshLookup(ID);
    return context;
  }

  it.each(["error", "timeout", "empty"])(
    "loses nothing when the source answers %s",
    async (state) => {
      const { lookups, answerSource } = await refreshSelectedProduct();

      await answerSource("productInfo", state);

      expect(await lookups.getLookup(ID)).toMatchObject({
        productId: "1",
        products: [buildProduct()],
        userTexts: [{ text: "우유 함유" }],
        checklistState: { useByDate: true },
        saved: true,
      });
    },
  );

  it("prefers an earlier record to a failed source's incomplete one", async () => {
    const { lookups, answerSource } = await refreshSelectedProduct();

    await answerSource("productInfo", "error", [buildProduct({ rawIngredients: "" })]);

    expect((await lookups.getLookup(ID)).products).toEqual([buildProduct()]);
  });

  it("replaces a record with the source's current one", async () => {
    const { lookups, answerSource } = await refreshSelectedProduct();
    const current = buildProduct({ rawIngredients: "현미, 땅콩" });

    await answerSource("productInfo", "ok", [current]);

    expect((await lookups.getLookup(ID)).products).toEqual([current]);
  });

  it("follows the selected product when it gains a report number", async () => {
    const { lookups, answerSource } = await refreshSelectedProduct(buildProduct({ id: GTIN }));
    const current = buildProduct({ id: "2099", reportNo: "2099" });

    await answerSource("productInfo", "ok", [current]);

    expect(getSelectedProducts(await lookups.getLookup(ID))).toEqual([current]);
  });
});

it("fails a list source whose cache is gone when the user adds text", async () => {
  const { runner, lookups, list, answerSource } = createTestRunner();
  await runner.startLookup(BARCODE_REQUEST);
  await answerSource("importBlock", "ok");
  list.readList.mockResolvedValue(undefined);

  await runner.setUserText(ID, "melatonin");

  expect((await lookups.getLookup(ID)).sourceStatuses.importBlock.state).toBe("error");
});

import { createMemoryStorage } from "../../dev/services/memoryStorage";
import { buildLookup, buildStatuses } from "../../test/lookupFixtures";
import { createLookupRepository } from "./lookupRepository";

const WRITE_ERROR = new Error("database or disk is full");

async function createSeededStorage(...lookups) {
  const storage = createMemoryStorage();
  await Promise.all(lookups.map(createLookupRepository(storage, jest.fn()).insertLookup));
  return storage;
}

function readAfterRelaunch(storage) {
  return createLookupRepository(storage, jest.fn()).listLookups();
}

it.each(['{"formatVersion":1,"data":{"id', '{"formatVersion":1,"data":{"id":"corrupt"}}'])(
  "loses only the corrupt record %s",
  async (value) => {
    const storage = await createSeededStorage(buildLookup());
    await storage.setItem("salpim/lookup/corrupt", value);

    expect(await readAfterRelaunch(storage)).toEqual([buildLookup()]);
  },
);

it("writes an update to one key, so that it cannot be cut off halfway", async () => {
  const storage = await createSeededStorage(buildLookup());
  const setItem = jest.spyOn(storage, "setItem");

  await createLookupRepository(storage, jest.fn()).updateLookup("lookup", (lookup) => ({
    ...lookup,
    saved: true,
  }));

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(["salpim/lookup/lookup"]);
});

it("keeps the stored lookup and reports the error when a write fails", async () => {
  const storage = await createSeededStorage(buildLookup());
  jest.spyOn(storage, "setItem").mockRejectedValue(WRITE_ERROR);
  const onWriteError = jest.fn();

  await createLookupRepository(storage, onWriteError).updateLookup("lookup", (lookup) => ({
    ...lookup,
    saved: true,
  }));

  expect(onWriteError).toHaveBeenCalledTimes(1);
  expect(await readAfterRelaunch(storage)).toEqual([buildLookup()]);
});

it("still lists a lookup whose deletion failed", async () => {
  const storage = await createSeededStorage(buildLookup());
  jest.spyOn(storage, "multiRemove").mockRejectedValue(WRITE_ERROR);
  const lookups = createLookupRepository(storage, jest.fn());
  await lookups.listLookups();

  await expect(lookups.deleteLookups(["lookup"])).rejects.toBe(WRITE_ERROR);

  expect(await lookups.listLookups()).toHaveLength(1);
});

it("marks a pending source as interrupted when a deletion is undone", async () => {
  const lookups = createLookupRepository(createMemoryStorage(), jest.fn());

  await lookups.restoreLookup(
    buildLookup({ sourceStatuses: buildStatuses({ recall: "pending" }) }),
  );

  expect((await lookups.getLookup("lookup")).sourceStatuses.recall).toMatchObject({
    state: "error",
    reason: "interrupted",
  });
});

import { subDays } from "date-fns/subDays";
import { subMinutes } from "date-fns/subMinutes";

import { createLookupRepository } from "@/db/lookupRepository";

import { createMemoryStorage } from "../../dev/services/memoryStorage";
import { TIMESTAMP, buildLookup } from "../../test/lookupFixtures";
import { pruneLookups } from "./pruneLookups";

async function getPrunedIds(overridesList) {
  const lookups = createLookupRepository(createMemoryStorage(), jest.fn());
  await Promise.all(overridesList.map((overrides) => lookups.insertLookup(buildLookup(overrides))));
  await pruneLookups(lookups, new Date(TIMESTAMP));
  const remainingIds = (await lookups.listLookups()).map(({ id }) => id);
  return overridesList.map(({ id }) => id).filter((id) => !remainingIds.includes(id));
}

function createSeries(count, overrides) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${index}`,
    createdAt: subMinutes(TIMESTAMP, index).toISOString(),
    ...overrides,
  }));
}

it("prunes an unsaved lookup after 30 days", async () => {
  const lookups = [29, 31].map((age) => ({
    id: `${age}`,
    createdAt: subDays(TIMESTAMP, age).toISOString(),
  }));

  expect(await getPrunedIds(lookups)).toEqual(["31"]);
});

it("prunes the oldest unsaved lookups beyond 200", async () => {
  expect(await getPrunedIds(createSeries(202))).toEqual(["200", "201"]);
});

it("neither prunes nor counts saved lookups", async () => {
  const unsaved = { id: "unsaved", createdAt: subDays(TIMESTAMP, 1).toISOString() };

  expect(await getPrunedIds([...createSeries(202, { saved: true }), unsaved])).toEqual([]);
});

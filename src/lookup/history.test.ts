import { buildLookup } from "../../test/lookupFixtures";
import { getRecentQueries, groupByDay } from "./history";

it("groups lookups at local midnight", () => {
  const dates = [
    new Date(2027, 0, 9, 23, 59),
    new Date(2027, 0, 9, 0, 0),
    new Date(2027, 0, 8, 23, 59),
  ];

  const groups = groupByDay(dates.map((date) => buildLookup({ createdAt: date.toISOString() })));

  expect(groups.map(({ data }) => data.length)).toEqual([2, 1]);
});

it("lists a repeated query once, in its latest spelling", () => {
  const lookups = ["Nut Crunch", "nutcrunch"].map((query) => buildLookup({ kind: "name", query }));

  expect(getRecentQueries(lookups)).toEqual([{ kind: "name", query: "Nut Crunch" }]);
});

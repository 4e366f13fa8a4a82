import { buildLookup, buildStatuses } from "../../test/lookupFixtures";
import { getLookupStatus } from "./lookupStatus";

it.each([
  ["complete", { productInfo: "empty" }],
  ["pending", { productInfo: "error", recall: "pending" }],
  ["partial", { productInfo: "empty", recall: "timeout" }],
  [
    "failed",
    { productInfo: "error", rawMaterial: "timeout", recall: "error", importBlock: "error" },
  ],
])("returns %s for %j", (expected, states) => {
  expect(getLookupStatus(buildLookup({ sourceStatuses: buildStatuses(states) }))).toBe(expected);
});

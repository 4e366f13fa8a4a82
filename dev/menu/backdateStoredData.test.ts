import { createMemoryStorage } from "../services/memoryStorage";
import { backdateStoredData } from "./backdateStoredData";

async function backdateValue(value) {
  const storage = createMemoryStorage();
  await storage.setItem("key", JSON.stringify(value));
  await backdateStoredData(storage, 2);
  return JSON.parse(await storage.getItem("key"));
}

it("moves every timestamp of a record back", async () => {
  const timestamps = ["2027-01-09T05:32:00.000Z", "2027-01-01T00:00:00.000Z"];

  expect(await backdateValue(timestamps)).toEqual([
    "2027-01-07T05:32:00.000Z",
    "2026-12-30T00:00:00.000Z",
  ]);
});

it("keeps a provider's calendar date", async () => {
  expect(await backdateValue({ announcedAt: "2027-01-06" })).toEqual({ announcedAt: "2027-01-06" });
});

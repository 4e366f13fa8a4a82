import { z } from "zod";

import { createMemoryStorage } from "../../dev/services/memoryStorage";
import { createRecordStore } from "./recordStore";

function createCounterStore(storage = createMemoryStorage()) {
  return createRecordStore(storage, { name: "counter", schema: z.number(), defaultValue: 0 });
}

it("applies every one of several concurrent updates", async () => {
  const store = createCounterStore();

  await Promise.all([1, 2, 3].map(() => store.updateRecord((count) => count + 1)));

  expect(await store.readRecord()).toBe(3);
});

it.each(["{", '{"formatVersion":1,"data":"text"}'])(
  "reads corrupt value %s as the default",
  async (value) => {
    const storage = createMemoryStorage();
    await storage.setItem("salpim/counter", value);

    expect(await createCounterStore(storage).readRecord()).toBe(0);
  },
);

it.each(["getItem", "setItem"] as const)("keeps the stored value when %s fails", async (method) => {
  const storage = createMemoryStorage();
  const store = createCounterStore(storage);
  await store.updateRecord(() => 7);
  jest.spyOn(storage, method).mockRejectedValueOnce(new Error("disk I/O error"));

  await expect(store.updateRecord((count) => count + 1)).rejects.toThrow("disk I/O error");

  expect(await store.readRecord()).toBe(7);
});

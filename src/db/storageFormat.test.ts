import { createListStore } from "@/api/lists/listStore";
import { importBlockEntrySchema, recallEntrySchema } from "@/types/records";

import { createMemoryStorage } from "../../dev/services/memoryStorage";
import version1 from "./formatVersion1.json";
import { createLookupRepository } from "./lookupRepository";
import { createModelStore } from "./modelStore";
import { createProfileStore, createSettingsStore } from "./userStores";

const READERS = {
  "salpim/settings": (storage) => createSettingsStore(storage).readRecord(),
  "salpim/allergenProfile": (storage) => createProfileStore(storage).readRecord(),
  "salpim/aiModel": (storage) => createModelStore(storage).readRecord(),
  "salpim/lookup/1": (storage) => createLookupRepository(storage, jest.fn()).getLookup("1"),
  "salpim/lists/recall": (storage) =>
    createListStore(storage, "lists/recall", recallEntrySchema).readList(),
  "salpim/lists/importBlock": (storage) =>
    createListStore(storage, "lists/importBlock", importBlockEntrySchema).readList(),
};

it.each(Object.keys(version1))("opens %s of format version 1 with every field", async (key) => {
  const storage = createMemoryStorage();
  await storage.setItem(key, JSON.stringify(version1[key]));

  expect(await READERS[key](storage)).toEqual(version1[key].data);
});

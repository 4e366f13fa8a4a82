import { allergenProfileSchema } from "@/types/allergens";
import type { AllergenProfile } from "@/types/allergens";
import type { KeyValueStorage } from "@/types/services";
import { settingsSchema } from "@/types/settings";
import type { Settings } from "@/types/settings";

import { createRecordStore } from "./recordStore";
import type { RecordStore } from "./recordStore";

export function createSettingsStore(storage: KeyValueStorage): RecordStore<Settings> {
  return createRecordStore(storage, {
    name: "settings",
    schema: settingsSchema,
    defaultValue: { regionFilterOn: false, lookupsSinceAd: 0 },
  });
}

export function createProfileStore(storage: KeyValueStorage): RecordStore<AllergenProfile> {
  return createRecordStore(storage, {
    name: "allergenProfile",
    schema: allergenProfileSchema,
    defaultValue: { presetIds: [], customTerms: [] },
  });
}

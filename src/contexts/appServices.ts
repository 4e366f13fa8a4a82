import { createLookupRepository } from "@/db/lookupRepository";
import type { LookupRepository } from "@/db/lookupRepository";
import type { RecordStore } from "@/db/recordStore";
import { createProfileStore, createSettingsStore } from "@/db/userStores";
import { createModelManager } from "@/explanation/modelManager";
import type { ModelManager } from "@/explanation/modelManager";
import { createLookupRunner } from "@/lookup/lookupRunner";
import type { LookupRunner } from "@/lookup/lookupRunner";
import type { AllergenProfile } from "@/types/allergens";
import type { Services } from "@/types/services";
import type { Settings } from "@/types/settings";
import { createEmitter } from "@/utils/createEmitter";
import type { Emitter } from "@/utils/createEmitter";

/** The entry point's services, plus the app's own long-lived objects built on them. */
export interface AppServices extends Services {
  settingsStore: RecordStore<Settings>;
  profileStore: RecordStore<AllergenProfile>;
  lookups: LookupRepository;
  lookupRunner: LookupRunner;
  modelManager: ModelManager;
  /** Emits when user data could not be stored; the app then tells the user. */
  writeErrors: Emitter<void>;
}

export function createAppServices(services: Services): AppServices {
  const writeErrors = createEmitter();
  const lookups = createLookupRepository(services.storage, writeErrors.emit);
  return {
    ...services,
    settingsStore: createSettingsStore(services.storage),
    profileStore: createProfileStore(services.storage),
    lookups,
    lookupRunner: createLookupRunner(services, lookups),
    modelManager: createModelManager(services, writeErrors.emit),
    writeErrors,
  };
}

import { createProfileStore, createSettingsStore } from "@/db/userStores";
import type { AllergenProfile } from "@/types/allergens";
import type { KeyValueStorage } from "@/types/services";
import type { Settings } from "@/types/settings";

export const ADVERTISING_ID = "00000000-0000-4000-8000-00000000ad1d";

export interface UserDataSeed {
  /** Leaves the disclaimer unaccepted. */
  isFirstRun?: boolean;
  settings?: Partial<Settings>;
  profile?: Partial<AllergenProfile>;
}

/** Writes the state that a test or a screenshot starts from, keeping other stored fields. */
export async function seedUserData(
  storage: KeyValueStorage,
  { isFirstRun, settings, profile }: UserDataSeed,
): Promise<void> {
  const acceptance = !isFirstRun && {
    disclaimerAcceptedAt: new Date().toISOString(),
    advertisingId: ADVERTISING_ID,
  };
  if (acceptance || settings) {
    await createSettingsStore(storage).updateRecord((stored) => ({
      ...acceptance,
      ...stored,
      ...settings,
    }));
  }
  if (profile) {
    await createProfileStore(storage).updateRecord((stored) => ({ ...stored, ...profile }));
  }
}

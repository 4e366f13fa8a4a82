import { PRESET_ALLERGENS } from "@/matching/allergenTerms";
import type { AllergenProfile, CustomTerm, PresetAllergenId } from "@/types/allergens";
import type { Language } from "@/types/common";

export function isProfileEmpty({ presetIds, customTerms }: AllergenProfile): boolean {
  return presetIds.length === 0 && customTerms.length === 0;
}

export function getProfileLabels(
  { presetIds, customTerms }: AllergenProfile,
  language: Language,
): string[] {
  const presets = PRESET_ALLERGENS.filter(({ id }) => presetIds.includes(id));
  return [...presets.map(({ label }) => label[language]), ...customTerms.map(({ label }) => label)];
}

export function togglePreset(
  profile: AllergenProfile,
  presetId: PresetAllergenId,
): AllergenProfile {
  const presetIds = profile.presetIds.includes(presetId)
    ? profile.presetIds.filter((id) => id !== presetId)
    : [...profile.presetIds, presetId];
  return { ...profile, presetIds };
}

/** Replaces the custom term that has the same ID, or appends `term`. */
export function upsertCustomTerm(profile: AllergenProfile, term: CustomTerm): AllergenProfile {
  const customTerms = profile.customTerms.some(({ id }) => id === term.id)
    ? profile.customTerms.map((current) => (current.id === term.id ? term : current))
    : [...profile.customTerms, term];
  return { ...profile, customTerms };
}

export function removeCustomTerm(profile: AllergenProfile, termId: string): AllergenProfile {
  return { ...profile, customTerms: profile.customTerms.filter(({ id }) => id !== termId) };
}

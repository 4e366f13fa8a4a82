import { z } from "zod";

export const PRESET_ALLERGEN_IDS = [
  "egg",
  "milk",
  "buckwheat",
  "peanut",
  "soybean",
  "wheat",
  "mackerel",
  "crab",
  "shrimp",
  "pork",
  "peach",
  "tomato",
  "sulfite",
  "walnut",
  "chicken",
  "beef",
  "squid",
  "shellfish",
  "oyster",
  "abalone",
  "mussel",
  "pineNut",
] as const;
export type PresetAllergenId = (typeof PRESET_ALLERGEN_IDS)[number];

const customTermSchema = z.object({
  id: z.string(),
  label: z.string(),
  synonyms: z.array(z.string()),
});
export type CustomTerm = z.infer<typeof customTermSchema>;

/** The enabled allergen terms. */
export const allergenProfileSchema = z.object({
  presetIds: z.array(z.enum(PRESET_ALLERGEN_IDS)),
  customTerms: z.array(customTermSchema),
});
export type AllergenProfile = z.infer<typeof allergenProfileSchema>;

import eggAndDairy from "@/data/allergens/eggAndDairy.json";
import grainsBeansAndNuts from "@/data/allergens/grainsBeansAndNuts.json";
import meat from "@/data/allergens/meat.json";
import other from "@/data/allergens/other.json";
import seafood from "@/data/allergens/seafood.json";
import type { PresetAllergenId } from "@/types/allergens";
import type { LocalizedText } from "@/types/common";

import type { TermList } from "./terms/termIndex";

export interface AllergenWords {
  /** What an allergen statement or a user calls the allergen itself. */
  names: readonly string[];
  /** What only a user calls it. On a label these are ingredients: 밀가루. */
  aliases?: readonly string[];
  /** Words for the allergen and for what is always made from it. */
  direct: TermList;
  /** Words for what is usually made from it, and for groups that include it. */
  probable?: TermList;
  /** The IDs of allergens whose words count for this one too. */
  includes?: readonly string[];
}

export interface AllergenDefinition extends AllergenWords {
  label: LocalizedText;
}

/** The groups, and the presets in each, are in the order of the allergen profile screen. */
export const ALLERGEN_GROUPS = { eggAndDairy, grainsBeansAndNuts, seafood, meat, other };

export const ALLERGEN_DEFINITIONS: Record<PresetAllergenId, AllergenDefinition> = {
  ...eggAndDairy,
  ...grainsBeansAndNuts,
  ...seafood,
  ...meat,
  ...other,
};

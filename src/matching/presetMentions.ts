import { PRESET_ALLERGEN_IDS } from "@/types/allergens";

import { getPresetIndex } from "./allergenIndex";
import type { AllergenTerm } from "./allergenIndex";
import { expandAllergenId, findAllergenIds } from "./knownAllergens";
import { findTerms } from "./terms/findTerms";
import type { TermOccurrence } from "./terms/findTerms";
import { isWordBoundary } from "./text/boundaries";
import { isFollowedBy } from "./text/context";
import { createSearchText } from "./text/searchText";
import type { SearchText } from "./text/searchText";

/** In prose, one syllable is a name only before a particle: "게가 있어요", but not "있는 게 맞아요". */
const PARTICLE = /^(?:[이가은는을를와과도](?![가-힣])|[,·)])/;

/** Returns the presets that `prose` calls by name. A derivative such as whey is no name. */
export function findNamedPresetIds(prose: string): string[] {
  const text = createSearchText(prose);
  return findDirectWords(text)
    .filter((word) => isName(text.folded, word))
    .map(({ value }) => value.allergenId);
}

/** Returns the presets of which `text` holds any direct word, also inside a free-from claim. */
export function findMentionedPresetIds(text: string): string[] {
  const ids = findDirectWords(createSearchText(text)).map(({ value }) => value.allergenId);
  return PRESET_ALLERGEN_IDS.filter((id) =>
    expandAllergenId(id).some((memberId) => ids.includes(memberId)),
  );
}

function findDirectWords(text: SearchText): TermOccurrence<AllergenTerm>[] {
  return findTerms(getPresetIndex(), text).filter(({ value }) => !value.isProbable);
}

function isName(folded: string, { start, end, value }: TermOccurrence<AllergenTerm>): boolean {
  return (
    isWordBoundary(folded, start) &&
    (end - start > 1 || isFollowedBy(PARTICLE, folded, end)) &&
    findAllergenIds(folded.slice(start, end)).includes(value.allergenId)
  );
}

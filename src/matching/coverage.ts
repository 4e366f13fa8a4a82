import type { CustomTerm } from "@/types/allergens";
import type { MatchText } from "@/types/matching";

import { findPresetId, getCustomNames } from "./customTerms";
import { countLanguages } from "./language";
import { findStatements } from "./statements/findStatements";
import { getLabel, getMarkers } from "./statements/parseLabel";
import type { Label } from "./statements/parseLabel";
import { getTextBefore } from "./text/boundaries";
import { hasHangul } from "./text/scripts";

/** Botanical names, brands and OCR errors are unknown words, even on an English label. */
const MAX_UNKNOWN_WORDS_PER_KNOWN_WORD = 2;

const LETTER = /[a-z가-힣]/;
const LATIN_NAME = /^[^가-힣]*[a-z][^가-힣]*$/;
/** A bracket that is attached to an ingredient: "lecithin (contains soy)". */
const INGREDIENT_BRACKET = /[a-z가-힣%] ?[([{][^()[\]{}\n.]*$/;
const BRACKET_CONTEXT_LENGTH = 40;

/** True when `text` is mostly Korean or English. Latin script alone is no evidence of English. */
export function isLanguageSupported(text: string): boolean {
  const { korean, english, foreign, unknown } = countLanguages(text);
  const known = korean + english;
  return known > foreign && foreign + unknown <= known * MAX_UNKNOWN_WORDS_PER_KNOWN_WORD;
}

/**
 * True when `texts` hold the maker's declaration for the whole product. A shared-facility sentence
 * on a label is not one: it says nothing about the ingredients.
 */
export function hasAllergenStatement(texts: readonly MatchText[]): boolean {
  return texts.some((text) => {
    if (text.kind === "recallReason") return false;
    const label = getLabel(text);
    if (text.kind !== "allergens") return hasDeclaration(label);
    return LETTER.test(label.key) && getMarkers(label, "unknownValue").length === 0;
  });
}

/** Returns the terms that cannot match `text`, because they have no name in its main script. */
export function findUncheckedCustomTerms(
  customTerms: readonly CustomTerm[],
  text: string,
): CustomTerm[] {
  if (customTerms.length === 0) return [];
  const { korean, english } = countLanguages(text);
  const isInLabelScript = (name: string): boolean =>
    korean >= english ? hasHangul(name) : LATIN_NAME.test(name);

  // A name of a preset brings the preset's words in both languages.
  return customTerms.filter(
    (term) => !getCustomNames(term).some((name) => isInLabelScript(name) || findPresetId(name)),
  );
}

function hasDeclaration(label: Label): boolean {
  return (
    getMarkers(label, "declarationWithoutNames").length > 0 ||
    findStatements(label).some(
      ({ kind, start }) =>
        kind === "declaration" &&
        !INGREDIENT_BRACKET.test(getTextBefore(label.folded, start, BRACKET_CONTEXT_LENGTH)),
    )
  );
}

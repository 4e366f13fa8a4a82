import type { CustomTerm } from "@/types/allergens";
import type { MatchText } from "@/types/matching";
import { hasHangul } from "@/utils/hasHangul";

import { getCustomNames } from "./customTerms";
import { isKnownAllergen } from "./knownAllergens";
import { countLanguages } from "./language";
import { isNone } from "./placeholders";
import { findAllergenStatements } from "./statements/findAllergenStatements";
import { getLabel, getMarkers } from "./statements/parseLabel";
import type { Label } from "./statements/parseLabel";
import { findBracketSpans } from "./text/brackets";
import { isFollowedBy, isPrecededBy } from "./text/context";
import { overlapsSpan } from "./text/spans";

export { hasIngredientList } from "./ingredientList";

/** Other languages share words with English, such as glucose and paprika. */
const ENGLISH_WORD_WEIGHT = 0.5;
/** With this many known words, unknown ones are taken for botanical names, brands and OCR errors. */
const CONCLUSIVE_WORD_COUNT = 10;
const MAX_UNKNOWN_WORDS_PER_KNOWN_WORD = 2;

/** The photo ends inside the statement: "Contains: wheat, soy and". */
const UNFINISHED_LIST = /(?:[,&]|\b(?:and|or))\s*$/;
const LATIN_NAME = /^[^가-힣]*[a-z][^가-힣]*$/;
/** A bracket belongs to an ingredient when it follows one on its line, or the list continues. */
const BEFORE_INGREDIENT_BRACKET = /[a-z가-힣\d%)\]}] *$/;
const AFTER_INGREDIENT_BRACKET = /^[)\]}]\s*,/;

/** True when `text` is mostly Korean or English. Latin script alone is no evidence of English. */
export function isLanguageSupported(text: string): boolean {
  const { korean, english, foreign, unknown } = countLanguages(text);
  const known = korean + english;
  const maxUnknown =
    known >= CONCLUSIVE_WORD_COUNT ? known * MAX_UNKNOWN_WORDS_PER_KNOWN_WORD : known;
  return korean + english * ENGLISH_WORD_WEIGHT > foreign && unknown < maxUnknown;
}

/**
 * True when `texts` hold the maker's declaration for the whole product. A shared-facility sentence
 * is not one: it says nothing about the ingredients.
 */
export function hasAllergenStatement(texts: readonly MatchText[]): boolean {
  return texts.some((text) => {
    if (text.kind === "recallReason") return false;
    const label = getLabel(text);
    if (hasDeclaration(label)) return true;
    return text.kind === "allergens" && (isNone(text.text) || hasNameOutsidePrecautions(label));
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

  // A name of a known allergen brings its words in both languages.
  return customTerms.filter(
    (term) => !getCustomNames(term).some((name) => isInLabelScript(name) || isKnownAllergen(name)),
  );
}

function hasDeclaration(label: Label): boolean {
  return (
    getMarkers(label, "declarationWithoutNames").length > 0 ||
    findAllergenStatements(label).some(
      (statement) =>
        statement.kind === "declaration" &&
        !UNFINISHED_LIST.test(label.folded.slice(statement.start, statement.end)) &&
        !isInIngredientBracket(label.folded, statement.start),
    )
  );
}

function isInIngredientBracket(folded: string, index: number): boolean {
  return findBracketSpans(folded)
    .filter(({ start, end }) => start < index && index < end)
    .some(
      ({ start, end }) =>
        isPrecededBy(BEFORE_INGREDIENT_BRACKET, folded, start) ||
        isFollowedBy(AFTER_INGREDIENT_BRACKET, folded, end),
    );
}

/** A source's allergen field needs no 함유: its names are the declaration. */
function hasNameOutsidePrecautions(label: Label): boolean {
  const precautions = findAllergenStatements(label).filter(({ kind }) => kind === "precaution");
  return getMarkers(label, "allergenName").some(
    (name) => !precautions.some((precaution) => overlapsSpan(precaution, name)),
  );
}

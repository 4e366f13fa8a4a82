import type { CustomTerm } from "@/types/allergens";

import {
  expandAllergenId,
  findAllergenIds,
  getAllergenWords,
  isKnownAllergen,
} from "./knownAllergens";
import type { TermList } from "./terms/termIndex";
import { getNumberVariants } from "./text/numberVariants";
import { toSearchKey } from "./text/searchText";

type TermNames = Pick<CustomTerm, "label" | "synonyms">;

/** U+119E is the NFKC form of the separator ㆍ. */
const NAME_SEPARATORS = /[,、،;/·•∙⋅‧・\u119e\n()[\]{}]/;
/** What a user types around the food's name: "peanut allergy", "땅콩 알레르기". */
const CONDITION_WORDS =
  /\b(?:allerg(?:y|ies|ic|ens?)|intoleran(?:ce|t)|sensitiv(?:e|ity))(?: to)?\b|^no |[ -]free$|알레르기|알러지|알레르겐|불내증|과민증/gi;
const CONJUNCTION = / (?:and|or|&|\+|및) /i;

/** Returns the distinct names in `text`. No match spans punctuation, so "키위(kiwi)" is two names. */
export function splitNames(text: string): string[] {
  const names = text.normalize("NFKC").split(NAME_SEPARATORS);
  return [...new Set(names.map((name) => name.trim()).filter((name) => toSearchKey(name) !== ""))];
}

/** Returns the name of each food in the label and the synonyms. */
export function getCustomNames({ label, synonyms }: TermNames): string[] {
  return [label, ...synonyms]
    .flatMap(splitNames)
    .map((name) => name.replace(CONDITION_WORDS, "").trim() || name)
    .flatMap((name) => name.split(CONJUNCTION))
    .flatMap(splitKnownAllergens);
}

/** Returns the known allergens that `term` names, with their members. */
export function getAllergenIds(term: TermNames): string[] {
  return [...new Set(getCustomNames(term).flatMap(findAllergenIds).flatMap(expandAllergenId))];
}

/** Returns the names of `term` that must be searched as literal text. */
export function createCustomTermList(term: TermNames): TermList {
  // An allergen's own list finds its words, with its exclusions: 밀, but not 메밀.
  const listedKeys = new Set(getAllergenIds(term).flatMap(getDirectWords).map(toSearchKey));
  const names = getCustomNames(term).filter(
    (name) => !isKnownAllergen(name) && !listedKeys.has(toSearchKey(name)),
  );
  // A derived form matches as a whole word, so that "peas" finds "pea" but not "peanut".
  return { terms: names, words: names.flatMap(getNumberVariants) };
}

/** Splits "우유 땅콩", but not "passion fruit". */
function splitKnownAllergens(name: string): string[] {
  const words = name.split(/\s+/);
  return !isKnownAllergen(name) && words.every(isKnownAllergen) ? words : [name];
}

function getDirectWords(allergenId: string): string[] {
  const { terms = [], prefixes = [], words = [] } = getAllergenWords(allergenId).direct;
  return [...terms, ...prefixes, ...words];
}

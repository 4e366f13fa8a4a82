import listWords from "@/data/listWords.json";
import vocabulary from "@/data/vocabulary.json";
import type { MatchText } from "@/types/matching";

import { ALLERGEN_DEFINITIONS } from "./allergenDefinitions";
import { findIngredientSpans } from "./findIngredientSpans";
import { countLanguages } from "./language";
import { memoizeOnce } from "./memoize";
import { isIngredientPlaceholder } from "./placeholders";
import { findAllergenStatements } from "./statements/findAllergenStatements";
import { getLabel, getMarkers, getSectionKind } from "./statements/parseLabel";
import type { Label, MarkerKind } from "./statements/parseLabel";
import { findTerms } from "./terms/findTerms";
import { createTermIndex } from "./terms/termIndex";
import { hasListComma, removeBrackets } from "./text/boundaries";
import { createSearchText } from "./text/searchText";
import { containsSpan, intersectSpans, overlapsSpan } from "./text/spans";
import type { Span } from "./text/spans";

/** One line, or one sentence of a line. */
interface Passage {
  text: string;
  isProse: boolean;
  /** The items that name a food. */
  foodItems: Span[];
}

const MIN_FOOD_COUNT = 2;
/** A recipe names a few foods. More are a list that OCR joined to the next sentence. */
const CONCLUSIVE_FOOD_COUNT = 5;

const STATEMENT_MARKERS: MarkerKind[] = [
  "subject",
  "declarationOpener",
  "declarationCloser",
  "declarationWithoutNames",
  "precautionOpener",
  "precautionListOpener",
  "precautionCloser",
];

const PASSAGES = /(?:[^\n.!?。※]|\.\d)+!?/g;
const SUPPLEMENT_PANEL = /supplement\s+facts/;
/** What precedes this heading is the list of active ingredients. */
const OTHER_INGREDIENTS_HEADING = /other\s+ingredients ?:/;
const MASS = /\d ?(?:[mμk]?g|mcg|iu|cfu|billion)\b/;
const NUTRIENT_AMOUNT =
  /(?:calories|energy|fat|carbohydrates?|sodium|sugars|열량|나트륨|탄수화물|당류|지방|단백질)[\s:]*\d|\d ?(?:kcal|kj)/;
const PACK_SIZE = /net (?:wt|weight)|^ *[\d.,]+ ?(?:k?g|m?l|(?:fl )?oz)\b/m;
/** A telephone number, a US state with its ZIP code, or a Korean street address. */
const CONTACT_DETAILS =
  /\d{2,4}-\d{3,4}-\d{4}|\b[a-z]{2} \d{5}\b|[가-힣][시군구읍면] [가-힣\d]+[로길동리](?![가-힣])/;
/** An exclamation, a Korean verb ending or an object particle. */
const PROSE_SYNTAX = /!|니다|[세어아해예에]요|시오|[가-힣][을를](?![가-힣])/;
/** A list can be one item: "Peanuts", "국산 원유 100%". */
const SOLE_ITEM = /^[a-z]+$|^[가-힣]{1,3}$|(?:100|9\d(?:\.\d+)?) ?%$|^[가-힣]+ ?100 ?%/;

const getFoodIndex = memoizeOnce(() => {
  const { staples, produce, animal } = vocabulary.commonEnglish;
  const englishFoods = [...staples, ...produce, ...animal].flatMap((line) => line.split(" "));
  const { ingredient } = listWords;
  const foodLists = [
    { ...ingredient, words: [...ingredient.words, ...englishFoods] },
    ...Object.values(ALLERGEN_DEFINITIONS).map(({ direct }) => direct),
  ];
  return createTermIndex(foodLists.map((list) => ({ value: "food", list })));
});

const getOtherWordIndex = memoizeOnce(() =>
  createTermIndex(
    (["prose", "contact"] as const).map((value) => ({ value, list: listWords[value] })),
  ),
);

/** True when `text` lists ingredients, and false when it is only some other part of a pack. */
export function hasIngredientList(text: MatchText): boolean {
  if (text.kind !== "ingredients") return false;
  const label = getLabel(text);
  const items = findItems(label);
  if (items.length === 0) return false;
  if (items.some((item) => getSectionKind(label, item) === "ingredientHeading")) return true;
  if (OTHER_INGREDIENTS_HEADING.test(label.folded)) return true;
  if (SUPPLEMENT_PANEL.test(label.folded) && MASS.test(label.folded)) return true;

  // No word list holds every ingredient, so known foods are required only beside other content.
  const otherWords = findTerms(getOtherWordIndex(), label);
  const proseWords = otherWords.filter(({ value }) => value === "prose");
  const needsKnownFoods = otherWords.length > 0 || hasOtherContent(label);
  if (!needsKnownFoods && getMarkers(label, ...STATEMENT_MARKERS).length === 0) return true;
  const isFoodItem = (item: Span): boolean =>
    !needsKnownFoods || isFood(label.folded.slice(item.start, item.end));
  return Array.from(label.folded.matchAll(PASSAGES)).some(({ 0: passageText, index }) => {
    const span = { start: index, end: index + passageText.length };
    const passage = {
      text: passageText,
      isProse:
        PROSE_SYNTAX.test(passageText) || proseWords.some((word) => containsSpan(span, word)),
      foodItems: findFoodItems(label, span, items, isFoodItem),
    };
    return isFoodList(passage) || isSoleIngredient(label, passage);
  });
}

function findItems(label: Label): Span[] {
  const statements = findAllergenStatements(label);
  return findIngredientSpans(label).filter((item) => {
    const itemText = label.folded.slice(item.start, item.end);
    const isInStatement = statements.some((statement) => containsSpan(statement, item));
    return !isInStatement && !isIngredientPlaceholder(itemText);
  });
}

function hasOtherContent(label: Label): boolean {
  const patterns = [SUPPLEMENT_PANEL, NUTRIENT_AMOUNT, PACK_SIZE, CONTACT_DETAILS, PROSE_SYNTAX];
  return (
    getMarkers(label, "ingredientHeading", "otherHeading").length > 0 ||
    patterns.some((pattern) => pattern.test(label.folded))
  );
}

/** Stops at CONCLUSIVE_FOOD_COUNT, so that a long list costs no more than a short one. */
function findFoodItems(
  label: Label,
  passage: Span,
  items: Span[],
  isFoodItem: (item: Span) => boolean,
): Span[] {
  const foodItems: Span[] = [];
  for (const item of items.filter((candidate) => overlapsSpan(candidate, passage))) {
    const part = intersectSpans(item, passage);
    if (isFoodItem(part) && !isStatedName(label, part, passage)) foodItems.push(part);
    if (foodItems.length === CONCLUSIVE_FOOD_COUNT) break;
  }
  return foodItems;
}

/** "Salt 0.5 g" is a nutrient. An item in another language cannot be read, so it counts. */
function isFood(itemText: string): boolean {
  if (MASS.test(itemText)) return false;
  const hasFoodWord = findTerms(getFoodIndex(), createSearchText(itemText)).length > 0;
  return hasFoodWord || countLanguages(itemText).foreign > 0;
}

/** Finds the names of a statement that is too irregular to parse: "우유, 밀 유래 원재료 함유". */
function isStatedName(label: Label, item: Span, passage: Span): boolean {
  const closers = getMarkers(label, "declarationCloser", "precautionCloser");
  return (
    closers.some((closer) => overlapsSpan(passage, closer)) &&
    getMarkers(label, "allergenName").some((name) => overlapsSpan(item, name))
  );
}

function isFoodList({ text, isProse, foodItems }: Passage): boolean {
  if (foodItems.length >= CONCLUSIVE_FOOD_COUNT) return true;
  return !isProse && hasListComma(text) && foodItems.length >= MIN_FOOD_COUNT;
}

/** Beside a pack size or under another heading, one food is the product's name. */
function isSoleIngredient(label: Label, { text, isProse, foodItems }: Passage): boolean {
  return (
    !isProse &&
    !PACK_SIZE.test(label.folded) &&
    SOLE_ITEM.test(removeBrackets(text).trim()) &&
    foodItems.some((item) => getSectionKind(label, item) === undefined)
  );
}

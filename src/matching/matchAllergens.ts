import type { AllergenProfile } from "@/types/allergens";
import type { AllergyMatch, MatchText } from "@/types/matching";

import { getPresetIndex, getProfileIndex } from "./allergenIndex";
import type { AllergenTerm } from "./allergenIndex";
import { groupBy } from "./groupBy";
import { findFreeFromClaims } from "./statements/findFreeFromClaims";
import { findStatements } from "./statements/findStatements";
import type { Statement } from "./statements/findStatements";
import { getLabel } from "./statements/parseLabel";
import { findTerms } from "./terms/findTerms";
import { summarizeMentions } from "./terms/mentions";
import type { Mention } from "./terms/mentions";
import type { TermIndex } from "./terms/termIndex";
import { isInSpaceSeparatedList } from "./text/boundaries";
import { containsSpan, dropNestedSpans, overlapsSpan } from "./text/spans";
import type { Span } from "./text/spans";

type Basis = AllergyMatch["matchBasis"];

interface AllergenMention extends Mention {
  allergenId: string;
  basis: Basis;
}

const BASES_STRONGEST_FIRST: readonly Basis[] = [
  "declared",
  "ingredient",
  "recallNotice",
  "probable",
  "precautionary",
];

const BACK_REFERENCE = /\b(?:these|those|such|above)\s+(?:allergens|ingredients)/;
const ALLERGY_WORD = /알레르기|알러지|알레르겐|allerg|undeclared/;

/** Returns one match per allergen of `profile`: strongest basis first, then in profile order. */
export function matchAllergens(
  profile: AllergenProfile,
  texts: readonly MatchText[],
): AllergyMatch[] {
  const { cards, customIndex } = getProfileIndex(profile);
  if (cards.length === 0) return [];

  const allMentions = texts.flatMap((text) => findMentions(text, customIndex));
  const mentionsById = groupBy(allMentions, ({ allergenId }) => allergenId);

  return cards
    .flatMap(({ sourceRef, title, allergenIds }): AllergyMatch[] => {
      const mentions = rankMentions(allergenIds.flatMap((id) => mentionsById.get(id) ?? []));
      const matchBasis = mentions[0]?.basis;
      if (!matchBasis) return [];
      return [
        { category: "allergy", sourceRef, title, matchBasis, ...summarizeMentions(mentions) },
      ];
    })
    .sort((a, b) => compareBases(a.matchBasis, b.matchBasis));
}

function findMentions(text: MatchText, customIndex: TermIndex<AllergenTerm>): AllergenMention[] {
  const label = getLabel(text);
  const statements = findStatements(label);
  const customOccurrences = findTerms(customIndex, label);
  // A notice that quotes a free-from claim does so because the claim is false.
  const claims = text.kind === "recallReason" ? [] : findFreeFromClaims(label, customOccurrences);

  // "Soy milk" is two allergens wherever the comma between them can be missing.
  const canBeTwoItems = (phrase: Span): boolean =>
    text.kind === "allergens" ||
    statements.some((statement) => overlapsSpan(statement, phrase)) ||
    isInSpaceSeparatedList(label.folded, phrase.start);

  return [...findTerms(getPresetIndex(), label), ...customOccurrences].flatMap((occurrence) => {
    const { start, end, value, ambiguousExclusion } = occurrence;
    if (ambiguousExclusion && !canBeTwoItems(ambiguousExclusion)) return [];
    const isClaimedAbsent = claims.some((claim) => containsSpan(claim, occurrence));
    // The later marker decides: "Allergens: milk may be present".
    const statement = isClaimedAbsent
      ? findBackReference(label.folded, statements, occurrence)
      : statements.findLast((candidate) => overlapsSpan(candidate, occurrence));
    if (isClaimedAbsent && !statement) return [];

    const basis = getBasis(text, statement, value);
    if (!basis) return [];
    return [{ start, end, textId: text.id, text: label, allergenId: value.allergenId, basis }];
  });
}

/** "Made without milk. Produced in a facility that processes these allergens." */
function findBackReference(
  folded: string,
  statements: Statement[],
  name: Span,
): Statement | undefined {
  return statements.find(
    ({ kind, start }) =>
      kind === "precaution" && start >= name.end && BACK_REFERENCE.test(folded.slice(start)),
  );
}

function getBasis(
  text: MatchText,
  statement: Statement | undefined,
  term: AllergenTerm,
): Basis | undefined {
  if (text.kind === "recallReason") {
    const isUndeclared = statement?.kind === "omission" || ALLERGY_WORD.test(getLabel(text).key);
    return isUndeclared ? "recallNotice" : undefined;
  }
  if (statement?.kind === "precaution") return "precautionary";
  if (text.kind === "cautions" && !statement) return "precautionary";
  if (term.isProbable) return "probable";
  return statement?.kind === "declaration" || text.kind === "allergens" ? "declared" : "ingredient";
}

/** Keeps the longest of nested words (탈지분유, not 분유) and sorts by basis, then by position. */
function rankMentions(mentions: AllergenMention[]): AllergenMention[] {
  if (mentions.length < 2) return mentions;
  return [...groupBy(mentions, ({ textId }) => textId).values()]
    .flatMap((textMentions) => joinOverlappingMentions(dropNestedSpans(textMentions)))
    .sort((a, b) => compareBases(a.basis, b.basis));
}

/** 우유 and 유단백 overlap in "우유단백", which a card shows as one word. */
function joinOverlappingMentions(mentions: AllergenMention[]): AllergenMention[] {
  const joined: AllergenMention[] = [];
  for (const mention of mentions) {
    const last = joined.at(-1);
    if (last?.basis === mention.basis && overlapsSpan(last, mention)) last.end = mention.end;
    else joined.push({ ...mention });
  }
  return joined;
}

function compareBases(first: Basis, second: Basis): number {
  return BASES_STRONGEST_FIRST.indexOf(first) - BASES_STRONGEST_FIRST.indexOf(second);
}

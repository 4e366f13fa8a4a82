import type { MatchText } from "@/types/matching";

import { groupBy } from "./groupBy";
import { findFreeFromNames } from "./statements/findFreeFromNames";
import { getLabel } from "./statements/parseLabel";
import { findTerms } from "./terms/findTerms";
import type { Mention } from "./terms/mentions";
import type { TermIndex } from "./terms/termIndex";
import { getTextBefore } from "./text/boundaries";
import { containsSpan, dropNestedSpans } from "./text/spans";
import type { Span } from "./text/spans";

const DIGIT_WITH_UNIT = /^\d(?:[.,]\d+)? ?(?:%|(?:[mμk]?g|mcg|ug|ml|i\.?u|kcal|ppm)(?![a-z]))/;
const VITAMIN = /(?:vitamin|vit\.?|비타민)[\s-]*$/;
const E_NUMBER = /^e[\s-]*\d+$/;
const VITAMIN_CONTEXT_LENGTH = 10;

/**
 * Returns the mentions of each entry of the hazard list or the import list. Of nested names only
 * the longer counts, so methylsynephrine is not also synephrine.
 */
export function findListMentions<Entry>(
  index: TermIndex<Entry>,
  texts: readonly MatchText[],
): Map<Entry, Mention[]> {
  // A notice's reason describes a fault of one lot, not the product's ingredients.
  const labelTexts = texts.filter(({ kind }) => kind !== "recallReason");

  const mentions = labelTexts.flatMap((text) => {
    const label = getLabel(text);
    const occurrences = dropNestedSpans(findTerms(index, label));
    const freeFromNames = findFreeFromNames(label, occurrences);
    return occurrences
      .filter((occurrence) => !isAmount(label.folded, occurrence))
      .filter((occurrence) => !freeFromNames.some((name) => containsSpan(name, occurrence)))
      .map(({ start, end, value }) => ({ start, end, textId: text.id, text: label, entry: value }));
  });
  return groupBy(mentions, ({ entry }) => entry);
}

/** Tells a quantity from a code that ends in the same digits: "vitamin E 110", "red 40%". */
function isAmount(folded: string, { start, end }: Span): boolean {
  return (
    DIGIT_WITH_UNIT.test(folded.slice(end - 1)) ||
    (E_NUMBER.test(folded.slice(start, end)) &&
      VITAMIN.test(getTextBefore(folded, start, VITAMIN_CONTEXT_LENGTH)))
  );
}

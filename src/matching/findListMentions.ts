import type { MatchText } from "@/types/matching";

import { groupBy } from "./groupBy";
import { findFreeFromClaims } from "./statements/findFreeFromClaims";
import { getLabel } from "./statements/parseLabel";
import { findTerms } from "./terms/findTerms";
import type { Mention } from "./terms/mentions";
import type { TermIndex } from "./terms/termIndex";
import { containsSpan, dropNestedSpans } from "./text/spans";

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
    const claims = findFreeFromClaims(label, occurrences);
    return occurrences
      .filter((occurrence) => !claims.some((claim) => containsSpan(claim, occurrence)))
      .map(({ start, end, value }) => ({ start, end, textId: text.id, text: label, entry: value }));
  });
  return groupBy(mentions, ({ entry }) => entry);
}

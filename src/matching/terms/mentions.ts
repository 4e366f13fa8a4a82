import type { TermMatch } from "@/types/matching";

import { groupBy } from "../groupBy";
import { getPrintedText, toOriginalSpan, toSearchKey } from "../text/searchText";
import type { SearchText } from "../text/searchText";
import { mergeSpans } from "../text/spans";
import type { Span } from "../text/spans";

/** An occurrence that counts towards a card. */
export interface Mention extends Span {
  textId: string;
  text: SearchText;
}

type MentionSummary = Pick<TermMatch, "matchedTerms" | "textId" | "ranges">;

/** Combines the mentions of one card, which the caller has sorted strongest first. */
export function summarizeMentions(mentions: readonly Mention[]): MentionSummary {
  const printedTerms = new Set(mentions.map((mention) => getPrintedText(mention.text, mention)));
  const spellingsByKey = groupBy([...printedTerms], toSearchKey);
  const mentionsByTextId = groupBy(mentions, ({ textId }) => textId);

  return {
    matchedTerms: [...spellingsByKey.values()].flatMap((spellings) => spellings.slice(0, 1)),
    textId: mentions[0]?.textId ?? "",
    ranges: [...mentionsByTextId].flatMap(([textId, textMentions]) => {
      const spans = textMentions.map((mention) => toOriginalSpan(mention.text, mention));
      return mergeSpans(spans).map(({ start, end }) => ({ textId, start, end }));
    }),
  };
}

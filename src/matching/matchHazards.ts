import hazards from "@/data/hazards.json";
import type { LocalizedText } from "@/types/common";
import type { HazardMatch, MatchText } from "@/types/matching";

import { findListMentions } from "./findListMentions";
import { memoizeOnce } from "./memoize";
import { summarizeMentions } from "./terms/mentions";
import { createTermIndex } from "./terms/termIndex";
import type { TermIndex, TermList } from "./terms/termIndex";

interface Hazard {
  id: string;
  title: LocalizedText;
  note: LocalizedText;
  body: LocalizedText;
  instrument: LocalizedText;
  /** `YYYY-MM-DD`. Absent when only the year is known, which `instrument` then holds. */
  date?: string;
  /** Where a maintainer can check the note. */
  sourceUrl: string;
  match: TermList;
}

const HAZARDS: readonly Hazard[] = hazards;

export function createHazardIndex(): TermIndex<Hazard> {
  return createTermIndex(HAZARDS.map((hazard) => ({ value: hazard, list: hazard.match })));
}

const getHazardIndex = memoizeOnce(createHazardIndex);

/** Returns one match per hazard group, in the order of their first mentions. */
export function matchHazards(texts: readonly MatchText[]): HazardMatch[] {
  return Array.from(findListMentions(getHazardIndex(), texts), ([hazard, mentions]) => ({
    category: "hazard",
    matchBasis: "ingredient",
    sourceRef: hazard.id,
    title: hazard.title,
    note: hazard.note,
    body: hazard.body,
    instrument: hazard.instrument,
    sourceRecordDate: hazard.date,
    ...summarizeMentions(mentions),
  }));
}

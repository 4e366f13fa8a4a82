import markerLists from "@/data/statementMarkers.json";
import type { MatchText } from "@/types/matching";
import { hasHangul } from "@/utils/hasHangul";

import { ALLERGEN_DEFINITIONS } from "../allergenDefinitions";
import { memoizeByInstance, memoizeOnce } from "../memoize";
import { findTerms } from "../terms/findTerms";
import { createTermIndex } from "../terms/termIndex";
import type { TermList } from "../terms/termIndex";
import { isWordBoundary } from "../text/boundaries";
import { isFollowedBy, isPrecededBy } from "../text/context";
import { createSearchText } from "../text/searchText";
import type { SearchText } from "../text/searchText";
import { dropNestedSpans } from "../text/spans";
import type { Span } from "../text/spans";

/** docs/matching.md describes each kind. */
export type MarkerKind = keyof typeof markerLists;

/** A phrase that gives a label its structure: a heading, "may contain", an allergen's name. */
export interface Marker extends Span {
  kind: MarkerKind;
}

export interface Label extends SearchText {
  /** In text order. Of two nested phrases only the longer is kept: "may contain", not "contain". */
  markers: Marker[];
  /** The markers that start a section. */
  headings: Marker[];
}

const BEFORE_HEADING = /(?:^|[\n.])[^a-z가-힣,(]*$/;
const AFTER_HEADING = /^ ?:/;
const PERCENTAGE = /^ ?[\d.]+ ?%/;

const getMarkerIndex = memoizeOnce(() => {
  const names = Object.values(ALLERGEN_DEFINITIONS).flatMap((definition) => definition.names);
  // A particle can follow a Korean name: 땅콩을.
  const presetNames = {
    prefixes: names.filter(hasHangul),
    words: names.filter((name) => !hasHangul(name)),
  };
  const lists = Object.entries(markerLists) as [MarkerKind, TermList][];
  return createTermIndex<MarkerKind>([
    ...lists.map(([value, list]) => ({ value, list })),
    { value: "allergenName", list: presetNames },
  ]);
});

export function parseLabel(original: string): Label {
  const text = createSearchText(original);
  const candidates = findTerms(getMarkerIndex(), text)
    .map(({ start, end, value }) => ({ start, end, kind: value }))
    .filter((marker) => isInPosition(text.folded, marker));
  const markers = dropNestedSpans(candidates);
  return { ...text, markers, headings: markers.filter(isHeading) };
}

/** Parses each text once for the allergy, hazard and import matchers together. */
export const getLabel = memoizeByInstance(({ text }: MatchText) => parseLabel(text));

export function getMarkers(label: Label, ...kinds: MarkerKind[]): Marker[] {
  return label.markers.filter(({ kind }) => kinds.includes(kind));
}

function isHeading({ kind }: Marker): boolean {
  return kind === "ingredientHeading" || kind === "otherHeading";
}

/** Returns the kind of the last heading before `span`. */
export function getSectionKind(label: Label, span: Span): MarkerKind | undefined {
  return label.headings.findLast(({ end }) => end <= span.start)?.kind;
}

/** Tells a marker from the same letters in "milk ingredients", "호두 함유량" and "프리미엄". */
function isInPosition(folded: string, marker: Marker): boolean {
  const { kind, start, end } = marker;
  if (isHeading(marker)) {
    return isPrecededBy(BEFORE_HEADING, folded, start) || isFollowedBy(AFTER_HEADING, folded, end);
  }
  if (kind === "declarationCloser" || kind === "freeFromSuffix") {
    return isWordBoundary(folded, end) && !isFollowedBy(PERCENTAGE, folded, end);
  }
  return true;
}

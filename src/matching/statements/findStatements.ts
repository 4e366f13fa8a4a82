import type { Span } from "../text/spans";
import { includePlural, readListAfter, readListBefore } from "./nameLists";
import type { ListSyntax } from "./nameLists";
import { getMarkers } from "./parseLabel";
import type { Label, Marker, MarkerKind } from "./parseLabel";
import { findSentenceEnd, hasSentenceEnd } from "./sentences";

/** A sentence about allergens, with its marker. */
export interface Statement extends Span {
  /** `omission` says that a label fails to declare an allergen: "우유 미표시". */
  kind: "declaration" | "precaution" | "omission";
}

/** A line break alone is no connector: it usually separates the ingredients from the statement. */
const CONNECTOR = /^(?! *\n\s*$)(?:[\s,·/&_*()[\]]|and|or|other|및|와|과|또는|포\s*함|등)*$/;
const AFTER_OPENER: ListSyntax = { link: /^[\s:;_*([-]*(?:[은는인]\s*)?$/, connector: CONNECTOR };
const BEFORE_CLOSER: ListSyntax = {
  link: /^(?:[\s)\]을를이가은는도의등]|포\s*함|성\s*분|원\s*료\s*로?|미\s*량|소\s*량)*$/,
  connector: CONNECTOR,
};
const LINE_END = /^ *\n(?!\s*(?:[,&(]|and\b|or\b))/;

/** The markers that begin or end a statement or a section, and so limit another statement. */
const STRUCTURE_KINDS: MarkerKind[] = [
  "ingredientHeading",
  "otherHeading",
  "subject",
  "declarationOpener",
  "declarationCloser",
  "precautionOpener",
];

export function findStatements(label: Label): Statement[] {
  const names = getMarkers(label, "allergenName").map((name) => includePlural(label.folded, name));
  return label.markers.flatMap((marker) => readStatement(label, marker, names) ?? []);
}

function readStatement(label: Label, marker: Marker, names: Span[]): Statement | undefined {
  const { folded } = label;
  switch (marker.kind) {
    // A declaration needs a name beside its marker, unlike "contains 2% or less of".
    case "declarationOpener": {
      if (readListAfter(folded, marker, names, AFTER_OPENER).length === 0) return undefined;
      return { kind: "declaration", start: marker.start, end: findEnd(label, marker, names) };
    }
    case "declarationCloser":
    case "omissionCloser": {
      const [first] = readListBefore(folded, marker, names, BEFORE_CLOSER);
      const kind = marker.kind === "omissionCloser" ? "omission" : "declaration";
      return first && { kind, start: first.start, end: marker.end };
    }
    case "precautionOpener":
      return { kind: "precaution", start: marker.start, end: findEnd(label, marker, names) };
    case "precautionCloser": {
      const first =
        findSubject(label, marker) ?? readListBefore(folded, marker, names, BEFORE_CLOSER)[0];
      return first && { kind: "precaution", start: first.start, end: marker.end };
    }
    default:
      return undefined;
  }
}

/** A statement ends with its sentence, at the next statement, or with a line that ends in a name. */
function findEnd(label: Label, opener: Marker, names: Span[]): number {
  const { folded } = label;
  const next = getMarkers(label, ...STRUCTURE_KINDS).find(({ start }) => start >= opener.end);
  const lastName = names.find(({ end }) => end > opener.end && LINE_END.test(folded.slice(end)));
  const limit = Math.min(next?.start ?? folded.length, lastName?.end ?? folded.length);
  return findSentenceEnd(folded, { start: opener.end, end: limit });
}

/** Returns the "이 제품은" that begins the sentence of `closer`. */
function findSubject(label: Label, closer: Marker): Marker | undefined {
  const previous = getMarkers(label, ...STRUCTURE_KINDS)
    .filter(({ end }) => end <= closer.start)
    .at(-1);
  if (previous?.kind !== "subject") return undefined;
  const between = { start: previous.end, end: closer.start };
  return hasSentenceEnd(label.folded, between) ? undefined : previous;
}

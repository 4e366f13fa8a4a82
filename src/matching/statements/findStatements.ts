import { isFollowedBy } from "../text/context";
import type { Span } from "../text/spans";
import { includePlural, readListAfter, readListBefore } from "./nameLists";
import type { ListSyntax } from "./nameLists";
import { getMarkers } from "./parseLabel";
import type { Label, Marker, MarkerKind } from "./parseLabel";
import { findSentenceEnd, hasBalancedBrackets, hasSentenceEnd } from "./sentences";

/** A sentence about allergens, with its marker. */
export interface Statement extends Span {
  /** `omission` says that a label fails to declare an allergen: "우유 미표시". */
  kind: "declaration" | "precaution" | "omission";
}

/** A line break alone is no connector: it usually separates the ingredients from the statement. */
const CONNECTOR = /^(?! *\n\s*$)(?:[\s,·&_*()[\]]|and|or|other|및|와|과|또는|포\s*함|등)*$/;
const AFTER_OPENER: ListSyntax = { link: /^[\s:;_*([-]*(?:[은는인]\s*)?$/, connector: CONNECTOR };
const BEFORE_CLOSER: ListSyntax = {
  link: /^(?:[\s)\]을를이가은는도의등]|포\s*함|성\s*분|원\s*료\s*로?|미\s*량|소\s*량)*$/,
  connector: CONNECTOR,
};
const ITEM_END = /[,\n]|$/;
/** Leads from an opener over a line break to its first name: "a facility that⏎also handles ". */
const WRAPPED_LEAD_IN =
  /^(?:[^,]*\b(?:of|with|from|other|where|us(?:e|ing)|process|handl|contain|pack|manufactur|produc)[a-z]*)?[\s:_]*$/;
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
  switch (marker.kind) {
    case "declarationOpener":
      return toStatement("declaration", readNamesAfter(label, marker, names));
    case "declarationCloser":
      return toStatement("declaration", readNamesBefore(label, marker, names));
    case "omissionCloser":
      return toStatement("omission", readNamesBefore(label, marker, names));
    case "precautionOpener":
      return toStatement("precaution", readSentenceAfter(label, marker, names));
    case "precautionListOpener":
      return toStatement("precaution", readNamesAfter(label, marker, names));
    case "precautionCloser":
      return toStatement("precaution", readSentenceBefore(label, marker, names));
    default:
      return undefined;
  }
}

function toStatement(kind: Statement["kind"], span: Span | undefined): Statement | undefined {
  return span && { kind, ...span };
}

/** Needs a name directly after `opener`, which "contains 2% or less of" lacks. */
function readNamesAfter(label: Label, opener: Marker, names: Span[]): Span | undefined {
  const [first] = readListAfter(label.folded, opener, names, AFTER_OPENER);
  return first && { start: opener.start, end: findEnd(label, opener, names) };
}

/** Needs a name directly before `closer`, which "페닐알라닌 함유" lacks. */
function readNamesBefore({ folded }: Label, closer: Marker, names: Span[]): Span | undefined {
  // In "간장(대두), 땅콩 혼입 가능" the bracket belongs to an ingredient.
  const first = readListBefore(folded, closer, names, BEFORE_CLOSER).find(({ start }) =>
    hasBalancedBrackets(folded, { start, end: closer.start }),
  );
  return first && { start: first.start, end: closer.end };
}

/** Stops at a comma or line break that precedes every name: "may contain pits, milk". */
function readSentenceAfter(label: Label, opener: Marker, names: Span[]): Span {
  const end = findEnd(label, opener, names);
  const firstName = names.find(({ start }) => start >= opener.end && start < end);
  const leadIn = label.folded.slice(opener.end, firstName?.start ?? end);
  const itemLength = leadIn.search(ITEM_END);
  const isInterrupted = itemLength < leadIn.length && !WRAPPED_LEAD_IN.test(leadIn);
  return { start: opener.start, end: isInterrupted ? opener.end + itemLength : end };
}

/** Starts at "이 제품은" when there is one, so that a misread name does not cut the list short. */
function readSentenceBefore(label: Label, closer: Marker, names: Span[]): Span | undefined {
  const { folded } = label;
  const previous = getMarkers(label, ...STRUCTURE_KINDS).findLast(({ end }) => end <= closer.start);
  const hasSubject =
    previous?.kind === "subject" &&
    readListAfter(folded, previous, names, AFTER_OPENER).length > 0 &&
    !hasSentenceEnd(folded, { start: previous.end, end: closer.start });
  if (!hasSubject) return readNamesBefore(label, closer, names);
  return { start: previous.start, end: closer.end };
}

/** A statement ends with its sentence, at the next statement, or with a line that ends in a name. */
function findEnd(label: Label, opener: Marker, names: Span[]): number {
  const { folded } = label;
  const next = getMarkers(label, ...STRUCTURE_KINDS).find(({ start }) => start >= opener.end);
  const lastName = names.find(({ end }) => end > opener.end && isFollowedBy(LINE_END, folded, end));
  const limit = Math.min(next?.start ?? folded.length, lastName?.end ?? folded.length);
  return findSentenceEnd(folded, { start: opener.end, end: limit });
}

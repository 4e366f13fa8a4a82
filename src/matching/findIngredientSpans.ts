import { findFreeFromClaims } from "./statements/findFreeFromClaims";
import { findStatements } from "./statements/findStatements";
import type { Statement } from "./statements/findStatements";
import { getMarkers, getSectionKind } from "./statements/parseLabel";
import type { Label } from "./statements/parseLabel";
import { isLineWrap } from "./text/boundaries";
import { containsSpan, mergeSpans } from "./text/spans";
import type { Span } from "./text/spans";

/** Group 1 separates nothing: a comma or point in a number, and the point of an abbreviation. */
const PUNCTUATION =
  /(\d(?:[.,]\d+)+|\b(?:no|vit|st|(?<![a-z] )[a-z])\.(?= ?\w))|[,;:.!。·※|()[\]{}<>【】\n]/g;
const QUANTITY_HEADINGS =
  /(?:less\s+than\s+[\d.]+ ?%|[\d.]{1,4} ?%\s+or\s+less)(?:\s+of)?(?:\s+each\s+of)?(?:\s+the\s+following)?/g;
/** The words of a precaution's sentence around the statement: "Made in", "시설에서 만듭니다". */
const PRECAUTION_HEAD = /\b(?:this|made|produced|manufactured|processed|pack(?:ag)?ed)\b[a-z\s]*$/;
const PRECAUTION_TAIL = /^[가-힣\s]{0,40}?(?:니\s*다|있\s*음|[어해]\s*요)|^[가-힣 ]*/;
const PADDED_CONTENT = /^((?:[\s*&-]|(?:and|or)\s)*)([^]*?)[\s*-]*$/;
const LETTER = /\p{L}/u;

/** Returns the span of each ingredient that `label` lists or declares. */
export function findIngredientSpans(label: Label): Span[] {
  const { folded } = label;
  const statements = findStatements(label);
  const delimiters = mergeSpans([
    ...findPunctuation(folded),
    ...findMarkerDelimiters(label),
    ...statements.map((statement) => getStatementDelimiter(folded, statement)),
  ]);

  const claims = findFreeFromClaims(label, []);
  const starts = [0, ...delimiters.map(({ end }) => end)];
  const spans = starts
    .map((start, index) => trimSpan(folded, start, delimiters[index]?.start ?? folded.length))
    .filter(({ start, end }) => LETTER.test(folded.slice(start, end)))
    .filter((span) => !claims.some((claim) => containsSpan(claim, span)));
  return dropOtherSections(label, spans, statements);
}

function findPunctuation(folded: string): Span[] {
  return Array.from(folded.matchAll(PUNCTUATION))
    .filter((match) => !match[1] && !(match[0] === "\n" && isLineWrap(folded, match.index)))
    .map(toSpan);
}

function findMarkerDelimiters(label: Label): Span[] {
  return [
    ...label.headings,
    ...getMarkers(label, "declarationOpener", "declarationCloser"),
    ...Array.from(label.folded.matchAll(QUANTITY_HEADINGS), toSpan),
  ];
}

/** The names in a declaration are ingredients. Nothing in a precaution is. */
function getStatementDelimiter(folded: string, { kind, start, end }: Statement): Span {
  if (kind !== "precaution") return { start, end: start };
  const head = PRECAUTION_HEAD.exec(folded.slice(0, start))?.[0] ?? "";
  const tail = PRECAUTION_TAIL.exec(folded.slice(end))?.[0] ?? "";
  return { start: start - head.length, end: end + tail.length };
}

/** Drops the nutrition table, the address and so on, if the ingredient section is identifiable. */
function dropOtherSections(label: Label, spans: Span[], statements: Statement[]): Span[] {
  if (!spans.some((span) => getSectionKind(label, span) === "ingredientHeading")) return spans;
  return spans.filter(
    (span) =>
      getSectionKind(label, span) !== "otherHeading" ||
      statements.some((statement) => containsSpan(statement, span)),
  );
}

function trimSpan(folded: string, start: number, end: number): Span {
  const [, padding = "", content = ""] = PADDED_CONTENT.exec(folded.slice(start, end)) ?? [];
  return { start: start + padding.length, end: start + padding.length + content.length };
}

function toSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

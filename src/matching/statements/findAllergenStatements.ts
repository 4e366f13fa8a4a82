import { containsSpan } from "../text/spans";
import type { Span } from "../text/spans";
import { findStatements } from "./findStatements";
import type { Statement } from "./findStatements";
import type { Label } from "./parseLabel";

const LATIN_WORDS = /[a-z]+/g;
const STATEMENT_WORD = /^(?:s|and|or|ingredients?|products?|derivatives?)$/;

/** Returns the statements, except a "Contains" that heads ingredients: "Contains oats, honey". */
export function findAllergenStatements(label: Label): Statement[] {
  return findStatements(label).filter(
    (statement) => statement.kind !== "declaration" || isMostlyNames(label, statement),
  );
}

function isMostlyNames(label: Label, statement: Span): boolean {
  const markers = label.markers.filter((marker) => containsSpan(statement, marker));
  const words = label.folded.slice(statement.start, statement.end).matchAll(LATIN_WORDS);
  const otherWords = Array.from(words).filter(({ 0: word, index }) => {
    const start = statement.start + index;
    const isMarked = markers.some((marker) => marker.start <= start && start < marker.end);
    return !isMarked && !STATEMENT_WORD.test(word);
  });
  return otherWords.length < markers.filter(({ kind }) => kind === "allergenName").length;
}

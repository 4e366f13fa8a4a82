import type { Span } from "../text/spans";

/** The text that may stand between the parts of a list of names. */
export interface ListSyntax {
  /** Between the marker and the nearest name. */
  link: RegExp;
  /** Between two names. */
  connector: RegExp;
}

/** Returns the run of `names` that follows `marker`: "Contains: [milk], [soy] and [wheat]". */
export function readListAfter(
  folded: string,
  marker: Span,
  names: readonly Span[],
  syntax: ListSyntax,
): Span[] {
  const list: Span[] = [];
  for (const name of names.filter(({ start }) => start >= marker.end)) {
    const previous = list.at(-1);
    const pattern = previous ? syntax.connector : syntax.link;
    if (!pattern.test(folded.slice((previous ?? marker).end, name.start))) break;
    list.push(name);
  }
  return list;
}

/** Returns, in text order, the run of `names` that precedes `marker`: "[우유], [대두] 함유". */
export function readListBefore(
  folded: string,
  marker: Span,
  names: readonly Span[],
  syntax: ListSyntax,
): Span[] {
  const list: Span[] = [];
  for (const name of names.filter(({ end }) => end <= marker.start).reverse()) {
    const next = list[0];
    const pattern = next ? syntax.connector : syntax.link;
    if (!pattern.test(folded.slice(name.end, (next ?? marker).start))) break;
    list.unshift(name);
  }
  return list;
}

/** Extends `name` over a plural "s", which would otherwise be read as text between two names. */
export function includePlural(folded: string, name: Span): Span {
  return folded[name.end] === "s" ? { start: name.start, end: name.end + 1 } : name;
}

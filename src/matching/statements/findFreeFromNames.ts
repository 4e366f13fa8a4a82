import { getTextBefore, isWordBoundary } from "../text/boundaries";
import { mergeSpans } from "../text/spans";
import type { Span } from "../text/spans";
import { includePlural, readListAfter, readListBefore } from "./nameLists";
import type { ListSyntax } from "./nameLists";
import { getMarkers } from "./parseLabel";
import type { Label, Marker } from "./parseLabel";

// A claim removes a signal, so every pattern here accepts only what has no second reading.

/** "no milk or soy". After a bare "no", "and" can resume the ingredients. */
const AFTER_NEGATION: ListSyntax = {
  link: /^[ -](?:added |any )?$/,
  connector: /^\s*(?:[,/]|,?\s*n?or)\s*$/,
};
/** "free from: milk, egg and soy". */
const AFTER_OPENER: ListSyntax = {
  link: /^ ?:?\s*(?:(?:added|any)\s+)?$/,
  connector: /^\s*(?:[,/&]|,?\s*(?:n?or|and))\s*$/,
};
/** "milk- and egg-free", "우유와 땅콩을 넣지 않았어요". */
const BEFORE_CLOSER: ListSyntax = {
  link: /^(?: ?|-\n?| ?(?:성분)?[을를이가은는]\s*(?:전혀\s*)?)$/,
  connector: /^-?\s*(?:[,/&·와과및]|,?\s*and)\s*$/,
};

/** What follows a complete name. "No milk chocolate" says nothing about milk. */
const NAME_END = /^ *(?:$|[\n.,;!/&)\]*]|(?:n?or|and|added|ingredients|products|derivatives)\b)/;
const CONJUNCTION = /^-?,?\s*(?:(?:n?or|and)\b|&)/;
const SENTENCE_START = /(?:^|[.!※*]|[^,:\s] *\n|제품[은에]는?|\bis)\s*$/;
const SENTENCE_END = /^ *(?:$|[\n.!])/;
const INSIDE_COMMA_LIST = /,[^.!\n(]*$|,\s*$/;
/** "Not peanut-free", "cannot be guaranteed nut free", "97% caffeine free". */
const QUALIFIER = /(?:not|n't|never|almost|virtually)\b[^.,;!]*$|(?:^|[^\d.])\d\d(?:\.\d+)?% ?$/;
const CONTEXT_LENGTH = 60;

/**
 * Returns the names that a free-from claim covers. A claim can name the allergens and common
 * `claimItem` words of statementMarkers.json, and the caller's own `terms`.
 */
export function findFreeFromNames(label: Label, terms: readonly Span[]): Span[] {
  const { folded } = label;
  const markers = getMarkers(label, "negation", "freeFromOpener", "freeFromSuffix", "freeFromVerb");
  if (markers.length === 0) return [];

  const candidates = [...getMarkers(label, "allergenName", "claimItem"), ...terms];
  const names = mergeSpans(candidates.map((name) => includePlural(folded, name)));
  return markers.flatMap((marker) => {
    const isOpener = marker.kind === "negation" || marker.kind === "freeFromOpener";
    const claim = (isOpener ? readClaimAfter : readClaimBefore)(folded, marker, names);
    const claimStart = Math.min(marker.start, claim[0]?.start ?? marker.start);
    return isPrecededBy(QUALIFIER, folded, claimStart) ? [] : claim;
  });
}

function readClaimAfter(folded: string, opener: Marker, names: Span[]): Span[] {
  const syntax = opener.kind === "negation" ? AFTER_NEGATION : AFTER_OPENER;
  const list = readListAfter(folded, opener, names, syntax);
  const claim = list.slice(0, countClaimedNames(folded, opener, list));
  return claim.filter(({ end }) => NAME_END.test(folded.slice(end)));
}

/**
 * A comma can end the claim and resume the ingredients: "no preservatives, milk, sugar". It
 * continues only a claim that is its own sentence and has a colon or a closing conjunction.
 */
function countClaimedNames(folded: string, opener: Marker, list: Span[]): number {
  const connectors = getConnectors(folded, list);
  const commaIndex = connectors.findIndex((connector) => connector.includes(","));
  if (commaIndex === -1) return list.length;
  if (isPrecededBy(INSIDE_COMMA_LIST, folded, opener.start)) return commaIndex + 1;
  if (folded.slice(opener.end, list[0]?.start).includes(":")) return list.length;

  const conjunctionIndex = connectors.findIndex((connector) => CONJUNCTION.test(connector));
  return conjunctionIndex >= commaIndex ? conjunctionIndex + 2 : commaIndex + 1;
}

/**
 * The names before the last can be ingredients: "milk and gluten-free oats", "우유, 땅콩 무첨가".
 * They belong to the claim only when it is a sentence of its own.
 */
function readClaimBefore(folded: string, closer: Marker, names: Span[]): Span[] {
  const isVerb = closer.kind === "freeFromVerb";
  const list = readListBefore(folded, closer, names, BEFORE_CLOSER);
  if (!list[0] || !(isVerb || isWordBoundary(folded, closer.end))) return [];

  const connectors = getConnectors(folded, list);
  const isOneList =
    CONJUNCTION.test(connectors.at(-1) ?? "") ||
    connectors.every((connector) => !connector.includes(","));
  const isOwnSentence =
    isPrecededBy(SENTENCE_START, folded, list[0].start) &&
    (isVerb || (isOneList && SENTENCE_END.test(folded.slice(closer.end))));
  return isOwnSentence ? list : list.slice(-1);
}

/** Returns the text between each name of `list` and the next. */
function getConnectors(folded: string, list: Span[]): string[] {
  return list.slice(1).map((name, index) => folded.slice(list[index]?.end, name.start));
}

function isPrecededBy(pattern: RegExp, folded: string, index: number): boolean {
  return pattern.test(getTextBefore(folded, index, CONTEXT_LENGTH));
}

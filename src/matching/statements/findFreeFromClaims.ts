import { isFollowedBy, isPrecededBy } from "../text/context";
import { mergeSpans } from "../text/spans";
import type { Span } from "../text/spans";
import { isDeniedClaim } from "./isDeniedClaim";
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
const NAME_END = /^ *(?:$|[\n.,;!·/&)\]*]|(?:n?or|and|added|ingredients|products|derivatives)\b)/;
const CONJUNCTION = /^-?,?\s*(?:(?:n?or|and)\b|&)/;
/** A sentence's start, with any subject such as "This product is". */
const SENTENCE_START =
  /(?:(?:^|[.!※]|[^,:\s] *\n)[\s*]*(?:(?:this|our) [a-z]+ |it )?(?:is)?|제품[은에]는?)\s*$/;
const SENTENCE_END = /^ *(?:$|[\n.!])/;
/** "Lactose-free from milk" holds no "free from". */
const HYPHENATED_WORD = /[a-z]-$/;
/** "97% caffeine free". */
const PARTIAL_PERCENTAGE = /(?:^|[^\d.])\d\d(?:\.\d+)?% ?$/;

/**
 * Returns each free-from claim with its marker. A claim can name the allergens and common
 * `claimItem` words of statementMarkers.json, and the caller's own `terms`.
 */
export function findFreeFromClaims(label: Label, terms: readonly Span[]): Span[] {
  const { folded } = label;
  const markers = getMarkers(label, "negation", "freeFromOpener", "freeFromSuffix", "freeFromVerb");
  if (markers.length === 0) return [];

  const candidates = [...getMarkers(label, "allergenName", "claimItem"), ...terms];
  const names = mergeSpans(candidates.map((name) => includePlural(folded, name)));
  const claims = markers.flatMap((marker) => {
    const isOpener = marker.kind === "negation" || marker.kind === "freeFromOpener";
    const claimedNames = (isOpener ? readClaimAfter : readClaimBefore)(folded, marker, names);
    const start = Math.min(marker.start, ...claimedNames.map((name) => name.start));
    const end = Math.max(marker.end, ...claimedNames.map((name) => name.end));
    const isPartial = isPrecededBy(PARTIAL_PERCENTAGE, folded, start);
    return claimedNames.length === 0 || isPartial ? [] : [{ start, end }];
  });
  return claims.filter((claim) => !isDeniedClaim(folded, claim, claims));
}

function readClaimAfter(folded: string, opener: Marker, names: Span[]): Span[] {
  if (isPrecededBy(HYPHENATED_WORD, folded, opener.start)) return [];
  const syntax = opener.kind === "negation" ? AFTER_NEGATION : AFTER_OPENER;
  const list = readListAfter(folded, opener, names, syntax);
  const claim = list.slice(0, countClaimedNames(folded, opener, list));
  return claim.filter(({ end }) => isFollowedBy(NAME_END, folded, end));
}

/**
 * A comma can end the claim and resume the ingredients: "no preservatives, milk, sugar". It
 * continues only a claim that is its own sentence and has a colon or a closing conjunction.
 */
function countClaimedNames(folded: string, opener: Marker, list: Span[]): number {
  const connectors = getConnectors(folded, list);
  const commaIndex = connectors.findIndex((connector) => connector.includes(","));
  if (commaIndex === -1) return list.length;
  if (!isPrecededBy(SENTENCE_START, folded, opener.start)) return commaIndex + 1;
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
  if (!list[0]) return [];

  const connectors = getConnectors(folded, list);
  const isOneList =
    CONJUNCTION.test(connectors.at(-1) ?? "") ||
    connectors.every((connector) => !connector.includes(","));
  const isOwnSentence =
    isPrecededBy(SENTENCE_START, folded, list[0].start) &&
    (isVerb || (isOneList && isFollowedBy(SENTENCE_END, folded, closer.end)));
  return isOwnSentence ? list : list.slice(-1);
}

/** Returns the text between each name of `list` and the next. */
function getConnectors(folded: string, list: Span[]): string[] {
  return list.slice(1).map((name, index) => folded.slice(list[index]?.end, name.start));
}

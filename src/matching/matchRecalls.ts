import type { RecallMatch, RecallQuery } from "@/types/matching";
import type { RecallEntry } from "@/types/records";

import { formatBarcode } from "./barcodes";
import { groupBy } from "./groupBy";
import { memoizeByInstance } from "./memoize";
import { createSimilarityTest, getNameWords, getProductKeys, toNameKey } from "./recallKeys";

type Basis = RecallMatch["matchBasis"];

/** One spelling of a notice's product name. */
interface NoticeKey {
  notice: RecallEntry;
  name: string;
  manufacturer: string;
  nameAndManufacturer: string;
}

const BASES_STRONGEST_FIRST: readonly Basis[] = [
  "barcode",
  "reportNo",
  "nameAndManufacturer",
  "nameOnly",
];

/** A single character occurs in too many names to count as part of one. */
const MIN_PART_LENGTH = 2;
/** A shorter notice name, such as 율무 or 캡슐, is a word in the names of unrelated products. */
const MIN_DISTINCTIVE_LENGTH = 3;
/** A shorter notice name occurs inside other words, as 콩가루 does in 땅콩가루. */
const MIN_SUBSTRING_LENGTH = 4;

const getNoticeKeys = memoizeByInstance((entries: readonly RecallEntry[]): NoticeKey[] =>
  entries.flatMap((notice) => {
    const manufacturer = toNameKey(notice.manufacturer);
    return getProductKeys(notice.productName).map((name) => ({
      notice,
      name,
      manufacturer,
      nameAndManufacturer: name + manufacturer,
    }));
  }),
);

/** Returns one match per notice, with its strongest basis: strongest first, then newest. */
export function matchRecalls(
  entries: readonly RecallEntry[],
  queries: readonly RecallQuery[],
): RecallMatch[] {
  const matches = queries.flatMap((query) => matchQuery(entries, query)).sort(compareMatches);
  const matchesByNotice = groupBy(matches, ({ sourceRef }) => sourceRef);
  return [...matchesByNotice.values()].flatMap((noticeMatches) => noticeMatches.slice(0, 1));
}

function matchQuery(entries: readonly RecallEntry[], query: RecallQuery): RecallMatch[] {
  const { barcode, reportNo, productName } = query;
  const matches: RecallMatch[] = [];

  if (barcode) {
    const notices = entries.filter(({ barcodes }) => barcodes.includes(barcode));
    matches.push(
      ...notices.map((notice) => createMatch(notice, "barcode", formatBarcode(barcode))),
    );
  }
  if (reportNo) {
    const notices = entries.filter((notice) => notice.reportNo === reportNo);
    matches.push(...notices.map((notice) => createMatch(notice, "reportNo", reportNo)));
  }
  if (productName) {
    const manufacturer = toNameKey(query.manufacturer ?? "");
    const keys = getNoticeKeys(entries);
    const productKeys = manufacturer ? filterByProduct(keys, productName, manufacturer) : [];
    const nameKeys = manufacturer
      ? filterByEqualName(keys, productName).filter(({ notice }) => !isRuledOut(notice, query))
      : filterByTypedName(keys, productName);
    matches.push(
      ...productKeys.map(({ notice }) => createMatch(notice, "nameAndManufacturer", productName)),
      ...nameKeys.map(({ notice }) => createMatch(notice, "nameOnly", productName)),
    );
  }
  return matches;
}

function filterByProduct(
  keys: NoticeKey[],
  productName: string,
  manufacturer: string,
): NoticeKey[] {
  return getProductKeys(productName).flatMap((name) => {
    const isSimilarName = createSimilarityTest(name);
    const isSimilarProduct = createSimilarityTest(name + manufacturer);
    return keys.filter(
      (key) =>
        isSimilarProduct(key.nameAndManufacturer) ||
        // Either source can append a branch or an address to the company's name.
        ((manufacturer.includes(key.manufacturer) || key.manufacturer.includes(manufacturer)) &&
          isSimilarName(key.name)),
    );
  });
}

/** A notice can name the importer or the seller where a product record names the maker. */
function filterByEqualName(keys: NoticeKey[], productName: string): NoticeKey[] {
  const names = getProductKeys(productName).filter((name) => name.length >= MIN_DISTINCTIVE_LENGTH);
  return keys.filter((key) => names.includes(key.name));
}

/** True when both have a barcode, or both a report number, and they differ. */
function isRuledOut(notice: RecallEntry, { barcode, reportNo }: RecallQuery): boolean {
  if (barcode && notice.barcodes.length > 0 && !notice.barcodes.includes(barcode)) return true;
  return reportNo !== undefined && notice.reportNo !== undefined && notice.reportNo !== reportNo;
}

function filterByTypedName(keys: NoticeKey[], typedName: string): NoticeKey[] {
  const words = getNameWords(typedName);
  const byName = getProductKeys(typedName).flatMap((name) => {
    const matchesName = createNameTest(name);
    return keys.filter(
      (key) =>
        matchesName(key) ||
        matchesWithoutManufacturer(key, name) ||
        containsNoticeName(name, words, key),
    );
  });
  return [...byName, ...keys.filter((key) => containsWords(key, words))];
}

function createNameTest(name: string): (key: NoticeKey) => boolean {
  const isSimilarName = createSimilarityTest(name);
  return (key) => containsPart(key.name, name) || isSimilarName(key.name);
}

function matchesWithoutManufacturer(key: NoticeKey, name: string): boolean {
  if (!name.includes(key.manufacturer)) return false;
  const matchesName = createNameTest(name.replace(key.manufacturer, ""));
  return matchesName(key);
}

/** Finds a notice's name beside a brand or a flavour: "노브랜드 두부과자". */
function containsNoticeName(typedKey: string, typedWords: string[], { name }: NoticeKey): boolean {
  if (name.length < MIN_DISTINCTIVE_LENGTH || !typedKey.includes(name)) return false;
  if (name.length >= MIN_SUBSTRING_LENGTH) return true;
  return typedWords.some((_, index) => typedWords.slice(index).join("").startsWith(name));
}

/** Finds words in another order, and a product's name beside a part of its maker's. */
function containsWords(key: NoticeKey, words: string[]): boolean {
  return (
    words.every((word) => key.nameAndManufacturer.includes(word)) &&
    words.some((word) => containsPart(key.name, word))
  );
}

function containsPart(name: string, part: string): boolean {
  return part.length >= MIN_PART_LENGTH && name.includes(part);
}

function createMatch(notice: RecallEntry, matchBasis: Basis, matchedTerm: string): RecallMatch {
  return { category: "recall", sourceRef: notice.id, matchBasis, matchedTerm, notice };
}

function compareMatches(first: RecallMatch, second: RecallMatch): number {
  return (
    BASES_STRONGEST_FIRST.indexOf(first.matchBasis) -
      BASES_STRONGEST_FIRST.indexOf(second.matchBasis) ||
    (second.notice.announcedAt ?? "").localeCompare(first.notice.announcedAt ?? "")
  );
}

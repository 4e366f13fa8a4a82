import { matchImportBlocks } from "@/matching/matchImportBlocks";
import { matchRecalls } from "@/matching/matchRecalls";
import type { Lookup } from "@/types/lookup";
import type { RecallQuery } from "@/types/matching";
import type { ImportBlockEntry, RecallEntry } from "@/types/records";
import type { ImportBanSignal, RecallSignal } from "@/types/signals";
import { LIST_SOURCE_IDS } from "@/types/sources";
import type { CachedList } from "@/types/sources";

import { filterIngredientTexts, getLabelTexts } from "./labelTexts";
import { getSelectedProducts } from "./products";

export interface CachedLists {
  recall: CachedList<RecallEntry> | undefined;
  importBlock: CachedList<ImportBlockEntry> | undefined;
}

/** Returns the product names that the user typed. */
export function getTypedNames(lookup: Lookup): string[] {
  return [lookup.kind === "name" ? lookup.query : undefined, lookup.userName].filter(
    (name) => name !== undefined,
  );
}

/** Matches the lookup's current inputs against both lists. A missing list keeps its earlier matches. */
export function matchLists(lookup: Lookup, lists: CachedLists): Lookup {
  const { recall, importBlock } = lists;
  const listMatches = { ...lookup.listMatches };
  if (recall) {
    listMatches.recall = { fetchedAt: recall.fetchedAt, signals: getRecallSignals(lookup, recall) };
  }
  if (importBlock) {
    listMatches.importBlock = {
      fetchedAt: importBlock.fetchedAt,
      signals: getImportBanSignals(lookup, importBlock),
    };
  }
  return failSourcesWithoutList({ ...lookup, listMatches }, lists);
}

function getRecallSignals(lookup: Lookup, list: CachedList<RecallEntry>): RecallSignal[] {
  const products = getSelectedProducts(lookup);
  // A picked product's full name replaces the part that the user typed. It is still searched
  // without its maker, because a notice may name the importer or the distributor instead.
  const names = lookup.productId ? products.map(({ name }) => name) : getTypedNames(lookup);
  const queries: RecallQuery[] = [
    ...(lookup.kind === "barcode" ? [{ barcode: lookup.query }] : []),
    ...products.map(({ name, manufacturer, barcode, reportNo }) => ({
      productName: name,
      manufacturer,
      barcode,
      reportNo,
    })),
    ...names.map((productName) => ({ productName })),
  ];
  return matchRecalls(list.entries, queries).map((match) => ({
    ...match,
    sourceId: "recall",
    sourceRecordDate: match.notice.announcedAt,
    fetchedAt: list.fetchedAt,
  }));
}

function getImportBanSignals(
  lookup: Lookup,
  list: CachedList<ImportBlockEntry>,
): ImportBanSignal[] {
  const texts = filterIngredientTexts(getLabelTexts(lookup));
  return matchImportBlocks(list.entries, texts).map((match) => ({
    ...match,
    sourceId: "importBlock",
    fetchedAt: list.fetchedAt,
  }));
}

/** A cache that was lost after its source answered has not checked the inputs added since. */
function failSourcesWithoutList(lookup: Lookup, lists: CachedLists): Lookup {
  const sourceStatuses = { ...lookup.sourceStatuses };
  for (const sourceId of LIST_SOURCE_IDS) {
    const { state, fetchedAt } = sourceStatuses[sourceId];
    if (!lists[sourceId] && (state === "ok" || state === "empty")) {
      sourceStatuses[sourceId] = {
        state: "error",
        message: `${sourceId} has no cached list`,
        fetchedAt,
      };
    }
  }
  return { ...lookup, sourceStatuses };
}

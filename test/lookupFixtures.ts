import { SOURCE_IDS } from "@/types/sources";

export const TIMESTAMP = "2027-01-09T05:32:00.000Z";
export const GTIN = "08800000000015";

/** Returns the statuses of four sources that answered, except for those in `states`. */
export function buildStatuses(states = {}) {
  return Object.fromEntries(
    SOURCE_IDS.map((sourceId) => [
      sourceId,
      { state: states[sourceId] ?? "ok", fetchedAt: TIMESTAMP },
    ]),
  );
}

export function buildProduct(overrides = {}) {
  return {
    id: "1",
    sourceId: "productInfo",
    name: "현미 과자",
    barcode: GTIN,
    rawIngredients: "현미, 소금",
    allergenText: "없음",
    fetchedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildUserTexts(...texts) {
  return texts.map((text) => ({ text, enteredAt: TIMESTAMP }));
}

/** Returns a complete barcode lookup that found nothing. */
export function buildLookup(overrides = {}) {
  const listMatch = { fetchedAt: TIMESTAMP, signals: [] };
  return {
    id: "lookup",
    kind: "barcode",
    query: GTIN,
    createdAt: TIMESTAMP,
    saved: false,
    checklistState: {},
    userTexts: [],
    products: [],
    sourceStatuses: buildStatuses(),
    listMatches: { recall: listMatch, importBlock: listMatch },
    ...overrides,
  };
}

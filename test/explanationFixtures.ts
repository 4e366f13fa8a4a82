const FETCHED_AT = "2027-01-09T05:32:00.000Z";

export function createSection(category, signals) {
  return { category, state: "checked", signals, gaps: [], failedSourceIds: [], checkedSources: [] };
}

export function createRecallSignal(noticeFields = {}) {
  return {
    category: "recall",
    matchBasis: "barcode",
    fetchedAt: FETCHED_AT,
    notice: {
      productName: "들녘 메밀국수",
      manufacturer: "(주)들녘식품",
      reason: "세균수 기준 규격 부적합",
      announcedAt: "2027-01-06",
      ...noticeFields,
    },
  };
}

export function createTermSignal(category, name, fields = {}) {
  return {
    category,
    matchBasis: "ingredient",
    fetchedAt: FETCHED_AT,
    title: { en: name, ko: name },
    matchedTerms: [name],
    ...fields,
  };
}

import { SIGNAL_CATEGORIES } from "@/types/signals";

import type { FactsByCategory, SignalFacts } from "./signalFacts";

export const CONTEXT_TOKENS = 4096;
export const MAX_OUTPUT_TOKENS = 1536;
/** About 2,000 tokens at a pessimistic 2 bytes each, which leaves 500 for the instructions. */
export const MAX_SIGNALS_BYTES = 4000;
export const MAX_PARAGRAPH_LENGTH = 700;

/** One short paragraph cannot restate more. */
const MAX_SIGNAL_COUNTS = { recall: 3, importBan: 4, allergy: 6, hazard: 2 };
const MAX_MATCHED_TERM_COUNT = 2;
const MAX_NAME_LENGTH = 60;
const MAX_FIELD_BYTES = 80;
const MAX_DETAIL_BYTES = 600;

/**
 * Returns the leading signals that fit the model's context. Every category keeps its first signal,
 * and the remaining space is filled in display order, so recalls come first.
 */
export function boundFacts(allFacts: FactsByCategory): FactsByCategory {
  const bounded: FactsByCategory = {};
  const categories = SIGNAL_CATEGORIES.filter((category) => allFacts[category]);
  for (const category of categories) {
    bounded[category] = allFacts[category]?.slice(0, 1).map(shortenFacts);
  }
  for (const category of categories) {
    for (let count = 2; count <= MAX_SIGNAL_COUNTS[category]; count += 1) {
      const candidate = allFacts[category]?.slice(0, count).map(shortenFacts);
      const json = JSON.stringify({ ...bounded, [category]: candidate });
      if (countBytes(json) > MAX_SIGNALS_BYTES) return bounded;
      bounded[category] = candidate;
    }
  }
  return bounded;
}

function shortenFacts(facts: SignalFacts): SignalFacts {
  return {
    ...facts,
    name: truncateName(facts.name),
    matchedTerms: facts.matchedTerms
      ?.filter((term) => countBytes(term) <= MAX_FIELD_BYTES)
      .slice(0, MAX_MATCHED_TERM_COUNT),
    manufacturer: omitLongText(facts.manufacturer, MAX_FIELD_BYTES),
    detail: omitLongText(facts.detail, MAX_DETAIL_BYTES),
    useByDate: omitLongText(facts.useByDate, MAX_FIELD_BYTES),
    manufactureDate: omitLongText(facts.manufactureDate, MAX_FIELD_BYTES),
  };
}

function truncateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_NAME_LENGTH).join("")}…`;
}

/** Truncation would change the meaning: half a list of recalled lots reads as the whole list. */
function omitLongText(text: string | undefined, maxBytes: number): string | undefined {
  return text !== undefined && countBytes(text) <= maxBytes ? text : undefined;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

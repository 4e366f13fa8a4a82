import type { AllergenProfile } from "@/types/allergens";
import type { Lookup } from "@/types/lookup";
import { PRODUCT_SOURCE_IDS } from "@/types/records";
import type { CoverageGap, Section, SectionState } from "@/types/sections";
import type { Provenance, Signal, SignalCategory } from "@/types/signals";
import type { ListSourceId, SourceId } from "@/types/sources";

import { isProfileEmpty } from "./allergenProfile";
import {
  filterIngredientLists,
  getAllergyGaps,
  getRecallGaps,
  getTextGaps,
  isPartialGap,
} from "./coverageGaps";
import { getLabelTexts, isUserText } from "./labelTexts";
import type { LabelText } from "./labelTexts";
import { getFailedSourceIds, hasPendingSource, wasUnreachable } from "./lookupStatus";
import { getAllergySignals, getHazardSignals } from "./textSignals";

/** What decides a section's state. */
interface Coverage {
  isPending: boolean;
  failedSourceIds: SourceId[];
  gaps: CoverageGap[];
}

/** Returns the four sections in display order. Tiles, History, Share and the explanation use it. */
export function getSections(lookup: Lookup, profile: AllergenProfile): Section[] {
  const texts = getLabelTexts(lookup);
  const ingredientLists = filterIngredientLists(texts);
  const isProductPending = hasPendingSource(lookup, PRODUCT_SOURCE_IDS);
  const nameCoverage: Coverage = {
    isPending: isProductPending,
    failedSourceIds: [],
    gaps: getRecallGaps(lookup),
  };
  const textCoverage: Coverage = {
    isPending: isProductPending,
    // The label in the user's hand makes the product sources unnecessary.
    failedSourceIds: ingredientLists.some(isUserText)
      ? []
      : getFailedSourceIds(lookup, PRODUCT_SOURCE_IDS),
    gaps: getTextGaps(lookup, ingredientLists),
  };
  const hazardList: Provenance = { sourceId: "hazardList", fetchedAt: lookup.createdAt };

  return [
    getListSection("recall", "recall", lookup, nameCoverage),
    getListSection("importBan", "importBlock", lookup, textCoverage),
    getAllergySection(lookup, profile, texts, textCoverage),
    createSection("hazard", textCoverage, getHazardSignals(texts, hazardList), [hazardList]),
  ];
}

function getListSection(
  category: SignalCategory,
  sourceId: ListSourceId,
  lookup: Lookup,
  inputCoverage: Coverage,
): Section {
  const status = lookup.sourceStatuses[sourceId];
  const coverage: Coverage = {
    isPending: inputCoverage.isPending || status.state === "pending",
    failedSourceIds: [...getFailedSourceIds(lookup, [sourceId]), ...inputCoverage.failedSourceIds],
    gaps: inputCoverage.gaps,
  };
  const listMatch = lookup.listMatches[sourceId];
  if (!listMatch) return createSection(category, coverage, [], []);

  const { signals, fetchedAt } = listMatch;
  const section = createSection(category, coverage, signals, [{ sourceId, fetchedAt }]);
  const wasListSearched = signals.length > 0 || coverage.gaps.every(isPartialGap);
  return wasListSearched && wasUnreachable(status)
    ? { ...section, cachedListAt: fetchedAt }
    : section;
}

function getAllergySection(
  lookup: Lookup,
  profile: AllergenProfile,
  texts: readonly LabelText[],
  textCoverage: Coverage,
): Section {
  if (isProfileEmpty(profile)) {
    return createSection(
      "allergy",
      { isPending: false, failedSourceIds: [], gaps: [{ reason: "emptyProfile" }] },
      [],
      [],
    );
  }
  const gaps = textCoverage.gaps.length > 0 ? textCoverage.gaps : getAllergyGaps(profile, texts);
  const signals = getAllergySignals(profile, texts, lookup.listMatches.recall?.signals ?? []);
  const sourcesById = new Map(texts.map(({ provenance }) => [provenance.sourceId, provenance]));
  const coverage = addNoticeCoverage(lookup, { ...textCoverage, gaps });
  return createSection("allergy", coverage, signals, [...sourcesById.values()]);
}

/** A notice can name an allergen that the label omits, so Allergy also needs the recall list. */
function addNoticeCoverage(lookup: Lookup, coverage: Coverage): Coverage {
  const isSearchable = [...getRecallGaps(lookup), ...coverage.gaps].every(isPartialGap);
  if (lookup.listMatches.recall || !isSearchable) return coverage;
  return {
    ...coverage,
    isPending: coverage.isPending || hasPendingSource(lookup, ["recall"]),
    gaps: [...coverage.gaps, { reason: "noRecallList" }],
  };
}

function createSection(
  category: SignalCategory,
  coverage: Coverage,
  signals: Signal[],
  checkedSources: Provenance[],
): Section {
  const { gaps, failedSourceIds } = coverage;
  return {
    category,
    state: getSectionState(coverage),
    signals,
    gaps,
    failedSourceIds,
    checkedSources,
  };
}

function getSectionState({ isPending, failedSourceIds, gaps }: Coverage): SectionState {
  if (isPending) return "pending";
  if (failedSourceIds.length > 0) return "failed";
  if (gaps.length === 0) return "checked";
  return gaps.every(isPartialGap) ? "partlyChecked" : "notChecked";
}

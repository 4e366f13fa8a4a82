import type { Provenance, Signal, SignalCategory } from "./signals";
import type { SourceId } from "./sources";

/** Something that a section could not check. Each reason has one action that supplies it. */
export type CoverageGap =
  | {
      reason:
        | "emptyProfile"
        | "noIngredientText"
        | "textWithoutList"
        | "productNotSelected"
        | "unsupportedLanguage"
        | "noNameOrBarcode"
        | "barcodeOnly"
        | "nameWithoutHangul"
        | "noRecallList"
        | "noAllergenStatement";
    }
  | { reason: "customTermScript"; termLabels: string[] };

export type SectionState = "pending" | "failed" | "notChecked" | "partlyChecked" | "checked";

/** Derived from a lookup and the current allergen profile; never stored. */
export interface Section {
  category: SignalCategory;
  state: SectionState;
  signals: Signal[];
  gaps: CoverageGap[];
  failedSourceIds: SourceId[];
  /** What was searched; shown under the no-match sentence. */
  checkedSources: Provenance[];
  /** The list's fetched time, when the list could not be refreshed. */
  cachedListAt?: string;
}

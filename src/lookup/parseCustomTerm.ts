import { splitNames } from "@/matching/customTerms";
import { normalizeText } from "@/matching/normalizeText";
import type { CustomTerm } from "@/types/allergens";

const MAX_LABEL_LENGTH = 40;
const MAX_SYNONYM_TEXT_LENGTH = 500;

export type CustomTermError =
  "blankLabel" | "longLabel" | "severalLabels" | "duplicateLabel" | "longSynonyms";

type ParsedCustomTerm =
  { term: Omit<CustomTerm, "id">; error?: undefined } | { error: CustomTermError };

export function parseCustomTerm(
  labelText: string,
  synonymText: string,
  otherTerms: readonly CustomTerm[],
): ParsedCustomTerm {
  if (labelText.trim().length > MAX_LABEL_LENGTH) return { error: "longLabel" };
  if (synonymText.length > MAX_SYNONYM_TEXT_LENGTH) return { error: "longSynonyms" };

  const [label, ...extraLabels] = splitNames(labelText);
  if (label === undefined) return { error: "blankLabel" };
  if (extraLabels.length > 0) return { error: "severalLabels" };
  if (otherTerms.some((term) => normalizeText(term.label) === normalizeText(label)))
    return { error: "duplicateLabel" };
  return { term: { label, synonyms: splitNames(synonymText) } };
}

import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { useServices } from "@/contexts/ServicesContext";
import { useTranslator } from "@/hooks/useTranslator";
import { getCandidates } from "@/lookup/products";
import { splitIngredients } from "@/matching/ingredientChips";
import { removeBrackets } from "@/matching/text/boundaries";
import type { Lookup } from "@/types/lookup";
import type { Product } from "@/types/records";

const PREVIEW_INGREDIENT_COUNT = 3;

interface ProductPickerSheetProps {
  lookup: Lookup;
  onReadLabel: () => void;
  onClose: () => void;
}

export function ProductPickerSheet({
  lookup,
  onReadLabel,
  onClose,
}: ProductPickerSheetProps): ReactElement {
  const { t } = useTranslator();
  const { lookupRunner } = useServices();
  const candidates = getCandidates(lookup);

  function selectProduct(productId: string | null): void {
    void lookupRunner.selectProduct(lookup.id, productId);
    onClose();
    if (productId === null) onReadLabel();
  }

  function describeCandidate({ manufacturer, rawIngredients }: Product): string {
    const ingredients = splitIngredients(removeBrackets(rawIngredients)).map(({ text }) => text);
    const preview =
      ingredients.slice(0, PREVIEW_INGREDIENT_COUNT).join(", ") +
      (ingredients.length > PREVIEW_INGREDIENT_COUNT ? "…" : "");
    return [manufacturer, preview || t("results.picker.noIngredients")].filter(Boolean).join(" · ");
  }

  return (
    <Sheet
      title={t("results.picker.title")}
      description={t("results.picker.description", { count: candidates.length })}
      onClose={onClose}
    >
      <ListGroup>
        {candidates.map((candidate) => (
          <ListRow
            key={candidate.id}
            icon="package-variant-closed"
            title={candidate.name}
            subtitle={describeCandidate(candidate)}
            maxLineCount={3}
            trailingIcon={candidate.id === lookup.productId ? "radiobox-marked" : "chevron-right"}
            onPress={() => selectProduct(candidate.id)}
          />
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        icon="text-recognition"
        label={t("results.picker.none")}
        onPress={() => selectProduct(null)}
      />
    </Sheet>
  );
}

import { memoizeByInstance } from "@/matching/memoize";
import type { Lookup } from "@/types/lookup";
import type { MatchText } from "@/types/matching";
import type { Product } from "@/types/records";
import type { Provenance } from "@/types/signals";

import { getSelectedProducts } from "./products";

export interface LabelText extends MatchText {
  provenance: Provenance;
  /** The text's index in `Lookup.userTexts`, if the user supplied it. */
  userTextIndex?: number;
}

/** The matchers parse a text once per instance, so the instances outlive a lookup's other changes. */
const getUserTexts = memoizeByInstance((userTexts: Lookup["userTexts"]): LabelText[] =>
  userTexts.map(({ text, enteredAt }, index) => ({
    id: `userText/${index}`,
    kind: "ingredients",
    text,
    provenance: { sourceId: "userText", fetchedAt: enteredAt },
    userTextIndex: index,
  })),
);

/** Returns every text that the term matchers search: the user's first, then the sources'. */
export function getLabelTexts(lookup: Lookup): LabelText[] {
  const productTexts = getSelectedProducts(lookup).flatMap(getProductTexts);
  // One barcode often has a record per factory, with the same text.
  const distinctProductTexts = productTexts.filter(
    ({ text, kind }, index) =>
      productTexts.findIndex((other) => other.text === text && other.kind === kind) === index,
  );
  return [...getUserTexts(lookup.userTexts), ...distinctProductTexts];
}

function getProductTexts(product: Product, productIndex: number): LabelText[] {
  const provenance = {
    sourceId: product.sourceId,
    sourceRecordDate: product.recordDate,
    fetchedAt: product.fetchedAt,
  };
  const fields = [
    ["ingredients", product.rawIngredients],
    ["allergens", product.allergenText],
    ["cautions", product.cautionText],
  ] as const;
  return fields.flatMap(([kind, text]) =>
    text ? [{ id: `product/${productIndex}/${kind}`, kind, text, provenance }] : [],
  );
}

export function filterIngredientTexts(texts: readonly LabelText[]): LabelText[] {
  return texts.filter(({ kind }) => kind === "ingredients");
}

export function isUserText({ userTextIndex }: LabelText): boolean {
  return userTextIndex !== undefined;
}

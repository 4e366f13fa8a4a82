import type { ReactElement } from "react";

import { Tag } from "@/components/feedback/Tag";
import { ListGroup } from "@/components/layout/ListGroup";
import { WrapRow } from "@/components/layout/WrapRow";
import { Footnote } from "@/components/typography/Footnote";
import { Text } from "@/components/typography/Text";
import { getOmittedNames } from "@/explanation/explanationInput";
import type { ExplanationInput } from "@/explanation/explanationInput";
import { useTranslator } from "@/hooks/useTranslator";
import type { Paragraphs } from "@/types/explanation";
import { SIGNAL_CATEGORIES } from "@/types/signals";
import type { SignalCategory } from "@/types/signals";

import { CategoryBlock } from "./CategoryBlock";

interface ParagraphListProps {
  paragraphs: Paragraphs;
  input: ExplanationInput;
}

export function ParagraphList({ paragraphs, input }: ParagraphListProps): ReactElement {
  const { t } = useTranslator();
  return (
    <>
      <ListGroup>
        {SIGNAL_CATEGORIES.filter((category) => paragraphs[category]).map((category) => (
          <CategoryBlock key={category} category={category}>
            <Text>{paragraphs[category]}</Text>
            <OmittedSignals category={category} names={getOmittedNames(input, category)} />
          </CategoryBlock>
        ))}
      </ListGroup>
      <Footnote icon="text-box-search-outline">{t("explanation.accuracyNote")}</Footnote>
    </>
  );
}

interface OmittedSignalsProps {
  category: SignalCategory;
  names: string[];
}

/** Counts the signals that did not fit the model's context. An allergen is always named. */
function OmittedSignals({ category, names }: OmittedSignalsProps): ReactElement | null {
  const { t } = useTranslator();
  if (names.length === 0) return null;
  return (
    <>
      <Text variant="label" weight="semibold" color={category}>
        {t("explanation.omittedSignals", { count: names.length })}
      </Text>
      {category === "allergy" && (
        <WrapRow>
          {names.map((name, index) => (
            <Tag key={index} label={name} tone="allergy" />
          ))}
        </WrapRow>
      )}
    </>
  );
}

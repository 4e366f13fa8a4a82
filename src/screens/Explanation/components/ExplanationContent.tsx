import type { ReactElement } from "react";
import { P, match } from "ts-pattern";

import { ModelPanel } from "@/components/model/ModelPanel";
import { countExplainedSignals, getExplanationInput } from "@/explanation/explanationInput";
import { useAllergenProfile } from "@/hooks/useAllergenProfile";
import { useTranslator } from "@/hooks/useTranslator";
import { getLookupTitle } from "@/lookup/describeLookup";
import { getSections } from "@/lookup/sections";
import type { Lookup } from "@/types/lookup";

import { useExplanation } from "../hooks/useExplanation";
import { ExplanationLayout } from "./ExplanationLayout";
import { GenerationFailureState } from "./GenerationFailureState";
import { NoSignalsCard } from "./NoSignalsCard";
import { ParagraphList } from "./ParagraphList";
import { ParagraphSkeletons } from "./ParagraphSkeletons";

export function ExplanationContent({ lookup }: { lookup: Lookup }): ReactElement {
  const translator = useTranslator();
  const { t, language } = translator;
  const sections = getSections(lookup, useAllergenProfile());
  const input = getExplanationInput(sections, language);
  const status = useExplanation(lookup, sections, input);
  const layoutProps = { title: getLookupTitle(lookup, translator), sections };

  return match(status)
    .with({ state: "needsModel" }, () => <ModelPanel />)
    .with({ state: "failed" }, ({ failure, retryGeneration }) => (
      <GenerationFailureState failure={failure} onRetry={retryGeneration} />
    ))
    .with({ state: P.union("waitingForSources", "generating") }, ({ state }) => (
      <ExplanationLayout {...layoutProps} subtitle={t(`explanation.${state}`)}>
        <ParagraphSkeletons sections={sections} label={t(`explanation.${state}`)} />
      </ExplanationLayout>
    ))
    .with({ state: "noSignals" }, () => (
      <ExplanationLayout {...layoutProps} subtitle={t("explanation.noSignals.subtitle")}>
        <NoSignalsCard sections={sections} />
      </ExplanationLayout>
    ))
    .with({ state: "ready" }, ({ explanation }) => (
      <ExplanationLayout
        {...layoutProps}
        subtitle={t("explanation.byline", { count: countExplainedSignals(input) })}
      >
        <ParagraphList paragraphs={explanation.paragraphs} input={input} />
      </ExplanationLayout>
    ))
    .exhaustive();
}

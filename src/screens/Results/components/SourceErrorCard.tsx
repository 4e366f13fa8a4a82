import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { useTranslator } from "@/hooks/useTranslator";
import { isPartialGap } from "@/lookup/coverageGaps";
import type { Lookup } from "@/types/lookup";
import type { Section } from "@/types/sections";

import type { GapActions } from "../hooks/useGapActions";
import { GapButton } from "./GapCard";
import { UncheckedCard } from "./UncheckedCard";

interface SourceErrorCardProps {
  lookup: Lookup;
  section: Section;
  actions: GapActions;
}

export function SourceErrorCard({ lookup, section, actions }: SourceErrorCardProps): ReactElement {
  const { t } = useTranslator();
  const { failedSourceIds, gaps } = section;
  const blockingGap = gaps.find((gap) => !isPartialGap(gap));
  const sourceNames = failedSourceIds.map((sourceId) => t(`results.source.${sourceId}`));
  const causes = failedSourceIds.map((sourceId) => {
    const { state, reason } = lookup.sourceStatuses[sourceId];
    return t(`results.sourceStatus.${reason ?? state}`);
  });
  const description = `${[...new Set(causes)].join(" · ")} (${sourceNames.join(", ")})`;

  return (
    <UncheckedCard title={t("results.sourceFailed")} description={description}>
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={t("common.retry")}
        onPress={() => actions.retrySources(failedSourceIds)}
      />
      {blockingGap && <GapButton gap={blockingGap} actions={actions} />}
    </UncheckedCard>
  );
}

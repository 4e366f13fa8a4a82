import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import type { IconName } from "@/components/media/Icon";
import type { GenerationFailure } from "@/explanation/generateExplanation";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslator } from "@/hooks/useTranslator";

const FAILURE_ICONS: Record<GenerationFailure, IconName> = {
  loadFailed: "memory",
  generationFailed: "alert-circle-outline",
  outputRejected: "text-box-remove-outline",
};

interface GenerationFailureStateProps {
  failure: GenerationFailure;
  onRetry: () => void;
}

export function GenerationFailureState({
  failure,
  onRetry,
}: GenerationFailureStateProps): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const title = t(`explanation.failure.${failure}.title`);
  useAnnouncement(title);
  return (
    <EmptyState
      icon={FAILURE_ICONS[failure]}
      title={title}
      description={t(`explanation.failure.${failure}.description`)}
    >
      <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
      <Button
        variant="secondary"
        label={t("explanation.backToResults")}
        onPress={navigation.goBack}
      />
    </EmptyState>
  );
}

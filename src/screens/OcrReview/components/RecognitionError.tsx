import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslator } from "@/hooks/useTranslator";

import { RetakeButton } from "./RetakeButton";

interface RecognitionErrorProps {
  reason: "unreadable" | "failed";
  onType: () => void;
}

export function RecognitionError({ reason, onType }: RecognitionErrorProps): ReactElement {
  const { t } = useTranslator();
  const title = t(`scan.review.${reason}.title`);
  useAnnouncement(title);
  return (
    <EmptyState
      icon={reason === "failed" ? "image-broken-variant" : "text-recognition"}
      title={title}
      description={t(`scan.review.${reason}.description`)}
    >
      <RetakeButton variant="primary" />
      <Button
        variant="secondary"
        icon="keyboard-outline"
        label={t("scan.typeIngredients")}
        onPress={onType}
      />
    </EmptyState>
  );
}

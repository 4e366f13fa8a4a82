import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { useTranslator } from "@/hooks/useTranslator";

import { EmptyState } from "./EmptyState";

/** Shown when a storage read rejects. */
export function StorageErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslator();
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t("common.readFailed.title")}
      description={t("common.readFailed.description")}
    >
      <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}

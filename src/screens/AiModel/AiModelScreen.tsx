import { useState } from "react";
import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { ConfirmSheet } from "@/components/feedback/ConfirmSheet";
import { BottomBar } from "@/components/layout/BottomBar";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { ModelPanel } from "@/components/model/ModelPanel";
import { useServices } from "@/contexts/ServicesContext";
import { getStatusValues } from "@/explanation/modelStatus";
import { useModelStatus } from "@/hooks/useModelStatus";
import { useTranslator } from "@/hooks/useTranslator";

export function AiModelScreen(): ReactElement {
  const { t } = useTranslator();
  const { modelManager } = useServices();
  const status = useModelStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen>
      <TopBar title={t("explanation.modelTitle")} />
      <ModelPanel />
      {status.state === "ready" && (
        <BottomBar>
          <Button
            variant="secondary"
            icon="trash-can-outline"
            label={t("explanation.deleteModel.action")}
            onPress={() => setIsConfirming(true)}
          />
        </BottomBar>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t("explanation.deleteModel.title")}
          description={t("explanation.deleteModel.description", {
            size: getStatusValues(status).size,
          })}
          confirmLabel={t("common.delete")}
          onConfirm={modelManager.deleteModel}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { ListGroup } from "@/components/layout/ListGroup";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { useServices } from "@/contexts/ServicesContext";
import { useModelStatus } from "@/hooks/useModelStatus";
import { useTranslator } from "@/hooks/useTranslator";

import { ModelActions } from "./ModelActions";
import { ModelIntroduction } from "./ModelIntroduction";
import { ModelStatusCard } from "./ModelStatusCard";

/** Fills a screen below its top bar with the model's status and the download controls. */
export function ModelPanel(): ReactElement {
  const { t } = useTranslator();
  const { modelManager } = useServices();
  const status = useModelStatus();
  const navigation = useNavigation();

  if (status.state === "notConfigured") {
    return (
      <EmptyState
        icon="text-box-remove-outline"
        title={t("explanation.model.notConfigured.title")}
        description={t("explanation.model.notConfigured.description")}
      >
        <Button label={t("common.close")} onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  const canDownload = status.state !== "restoring" && status.state !== "ready";
  return (
    <>
      <ScrollBody>
        <ModelIntroduction />
        <ModelStatusCard status={status} />
        {canDownload && (
          <ListGroup>
            <SwitchRow
              icon="wifi"
              title={t("explanation.wifiOnly.title")}
              subtitle={t(status.wifiOnly ? "explanation.wifiOnly.on" : "explanation.wifiOnly.off")}
              value={status.wifiOnly}
              onValueChange={modelManager.setWifiOnly}
            />
          </ListGroup>
        )}
      </ScrollBody>
      {canDownload && <ModelActions status={status} />}
    </>
  );
}

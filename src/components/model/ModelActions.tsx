import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { match } from "ts-pattern";

import { Button } from "@/components/buttons/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { WrapRow } from "@/components/layout/WrapRow";
import type { IconName } from "@/components/media/Icon";
import { useServices } from "@/contexts/ServicesContext";
import { hasUnfinishedDownload } from "@/explanation/modelStatus";
import { useTranslator } from "@/hooks/useTranslator";
import type { ModelStatus } from "@/types/explanation";

export function ModelActions({ status }: { status: ModelStatus }): ReactElement {
  const { t } = useTranslator();
  const { modelManager } = useServices();
  const startAction = match(status.state)
    .returnType<{ label: string; icon?: IconName } | undefined>()
    .with("absent", "missing", "outdated", () => ({
      label: t("explanation.download"),
      icon: "tray-arrow-down",
    }))
    .with("corrupt", "notEnoughStorage", () => ({ label: t("common.retry"), icon: "refresh" }))
    .with("interrupted", () => ({ label: t("explanation.resume") }))
    .otherwise(() => undefined);

  return (
    <BottomBar>
      <WrapRow>
        {hasUnfinishedDownload(status) && (
          <Button
            variant="secondary"
            label={t("explanation.cancelDownload")}
            onPress={modelManager.deleteModel}
            style={styles.button}
          />
        )}
        {startAction && (
          <Button {...startAction} onPress={modelManager.startDownload} style={styles.button} />
        )}
      </WrapRow>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: "100%" },
});

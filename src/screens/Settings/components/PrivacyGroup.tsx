import { useState } from "react";
import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/feedback/ConfirmSheet";
import { useSnackbar } from "@/components/feedback/SnackbarHost";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { useServices } from "@/contexts/ServicesContext";
import { useUpdateSettings } from "@/hooks/useSettings";
import { useTranslator } from "@/hooks/useTranslator";

import { useDeleteAllData } from "../hooks/useDeleteAllData";

export function PrivacyGroup(): ReactElement {
  const { t } = useTranslator();
  const { createId } = useServices();
  const updateSettings = useUpdateSettings();
  const deleteAllData = useDeleteAllData();
  const showSnackbar = useSnackbar();
  const [pendingAction, setPendingAction] = useState<"resetAdId" | "deleteAll">();

  function resetAdvertisingId(): void {
    updateSettings(() => ({ advertisingId: createId() }), {
      onSuccess: () => showSnackbar({ message: t("settings.resetAdId.done") }),
    });
  }

  return (
    <>
      <ListGroup title={t("settings.group.privacy")}>
        <ListRow
          icon="restore"
          title={t("settings.resetAdId.title")}
          onPress={() => setPendingAction("resetAdId")}
        />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t("settings.deleteAll.title")}
          onPress={() => setPendingAction("deleteAll")}
        />
      </ListGroup>
      {pendingAction && (
        <ConfirmSheet
          title={t(`settings.${pendingAction}.confirmTitle`)}
          description={t(`settings.${pendingAction}.description`)}
          confirmLabel={t(`settings.${pendingAction}.confirm`)}
          onConfirm={pendingAction === "resetAdId" ? resetAdvertisingId : deleteAllData}
          onClose={() => setPendingAction(undefined)}
        />
      )}
    </>
  );
}

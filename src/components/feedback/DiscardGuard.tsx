import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import type { ReactElement } from "react";

import { useTranslator } from "@/hooks/useTranslator";

import { ConfirmSheet } from "./ConfirmSheet";

/** Asks before the screen is left, by any route, while `hasUnsavedInput` is true. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}): ReactElement | null {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t("common.discard.title")}
      description={t("common.discard.description")}
      confirmLabel={t("common.discard.confirm")}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}

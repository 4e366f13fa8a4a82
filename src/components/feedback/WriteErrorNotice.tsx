import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useTranslator } from "@/hooks/useTranslator";

import { useSnackbar } from "./SnackbarHost";

/** Tells the user of every failed save, on whichever screen is open. */
export function WriteErrorNotice(): null {
  const { t } = useTranslator();
  const { writeErrors } = useServices();
  const showSnackbar = useSnackbar();
  useEffect(
    () => writeErrors.subscribe(() => showSnackbar({ message: t("common.saveFailed") })),
    [showSnackbar, t, writeErrors],
  );
  return null;
}

import { useServices } from "@/contexts/ServicesContext";
import { useUpdateSettings } from "@/hooks/useSettings";
import { useTranslator } from "@/hooks/useTranslator";

import { useSnackbar } from "./SnackbarHost";

/** Returns the response to a denied location permission: turn the filter off and say so. */
export function useDisableRegionFilter(): () => void {
  const { t } = useTranslator();
  const { system } = useServices();
  const updateSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();

  return () => {
    updateSettings(() => ({ regionFilterOn: false }));
    showSnackbar({
      message: t("common.locationDenied"),
      action: { label: t("common.allow"), onPress: () => void system.openSettings() },
    });
  };
}

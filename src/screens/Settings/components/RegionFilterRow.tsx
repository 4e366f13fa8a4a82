import type { ReactElement } from "react";

import { useDisableRegionFilter } from "@/components/feedback/useDisableRegionFilter";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { useServices } from "@/contexts/ServicesContext";
import { useSettingsQuery, useUpdateSettings } from "@/hooks/useSettings";
import { useTranslator } from "@/hooks/useTranslator";

export function RegionFilterRow(): ReactElement {
  const { t } = useTranslator();
  const { location } = useServices();
  const isFilterOn = useSettingsQuery().data?.regionFilterOn === true;
  const updateSettings = useUpdateSettings();
  const disableRegionFilter = useDisableRegionFilter();

  async function setFilter(regionFilterOn: boolean): Promise<void> {
    updateSettings(() => ({ regionFilterOn }));
    if (regionFilterOn && !(await location.requestPermission())) disableRegionFilter();
  }

  return (
    <SwitchRow
      icon="map-marker-outline"
      title={t("settings.regionFilter.title")}
      subtitle={t("settings.regionFilter.description")}
      value={isFilterOn}
      onValueChange={setFilter}
    />
  );
}

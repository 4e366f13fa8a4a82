import { useQuery } from "@tanstack/react-query";

import { useDisableRegionFilter } from "@/components/feedback/useDisableRegionFilter";
import { useServices } from "@/contexts/ServicesContext";
import { useSettingsQuery } from "@/hooks/useSettings";
import { findProvinceCode } from "@/lookup/regions";
import type { Lookup } from "@/types/lookup";

/**
 * Reads one coarse position per lookup while the regional filter is on. The coordinates never
 * leave `readProvinceCode`, and the code is dropped when Results closes. Nothing waits for it.
 */
export function useProvinceCode({ id, createdAt }: Lookup): string | undefined {
  const { location } = useServices();
  const isFilterOn = useSettingsQuery().data?.regionFilterOn === true;
  const disableRegionFilter = useDisableRegionFilter();

  async function readProvinceCode(): Promise<string | null> {
    if (await location.requestPermission())
      return findProvinceCode(await location.getCoarsePosition()) ?? null;
    disableRegionFilter();
    return null;
  }

  const { data: provinceCode } = useQuery({
    queryKey: ["provinceCode", id, createdAt],
    queryFn: readProvinceCode,
    enabled: isFilterOn,
    gcTime: 0,
  });
  return provinceCode ?? undefined;
}

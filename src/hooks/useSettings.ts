import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { UseMutateFunction, UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { Settings } from "@/types/settings";

const SETTINGS_QUERY_KEY = ["settings"];

type SettingsPatcher = (current: Settings) => Partial<Settings>;

export function useSettingsQuery(): UseQueryResult<Settings> {
  const { settingsStore } = useServices();
  return useQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: settingsStore.readRecord });
}

export function useUpdateSettings(): UseMutateFunction<Settings, Error, SettingsPatcher> {
  const { settingsStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (getPatch: SettingsPatcher) =>
      settingsStore.updateRecord((current) => ({ ...current, ...getPatch(current) })),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_QUERY_KEY, settings),
  }).mutate;
}

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { UseMutateFunction, UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { AllergenProfile } from "@/types/allergens";

const PROFILE_QUERY_KEY = ["allergenProfile"];

type ProfileUpdater = (current: AllergenProfile) => AllergenProfile;

export function useAllergenProfileQuery(): UseQueryResult<AllergenProfile> {
  const { profileStore } = useServices();
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: profileStore.readRecord });
}

/** For screens, which mount only after `StartupGate` has loaded the profile. */
export function useAllergenProfile(): AllergenProfile {
  const { data: profile } = useAllergenProfileQuery();
  if (!profile) throw new Error("useAllergenProfile was called outside StartupGate");
  return profile;
}

export function useUpdateAllergenProfile(): UseMutateFunction<
  AllergenProfile,
  Error,
  ProfileUpdater
> {
  const { profileStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (updater: ProfileUpdater) => profileStore.updateRecord(updater),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_QUERY_KEY, profile),
  }).mutate;
}

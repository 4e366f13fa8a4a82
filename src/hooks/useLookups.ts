import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { Lookup } from "@/types/lookup";

const LOOKUP_LIST_QUERY_KEY = ["lookups"];

function getLookupQueryKey(lookupId: string): string[] {
  return ["lookup", lookupId];
}

/** The data is null for a deleted or corrupt lookup. */
export function useLookupQuery(lookupId: string): UseQueryResult<Lookup | null> {
  const { lookups } = useServices();
  return useQuery({
    queryKey: getLookupQueryKey(lookupId),
    queryFn: async () => (await lookups.getLookup(lookupId)) ?? null,
  });
}

export function useLookupListQuery(): UseQueryResult<Lookup[]> {
  const { lookups } = useServices();
  return useQuery({
    queryKey: LOOKUP_LIST_QUERY_KEY,
    queryFn: lookups.listLookups,
    // The repository keeps unchanged lookups identical, so a deep comparison would only cost time.
    structuralSharing: false,
  });
}

/** Refetches the lookup queries whenever the repository changes. The app calls it once. */
export function useLookupSubscription(): void {
  const { lookups } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    async function refetchQuery(queryKey: string[]): Promise<void> {
      // Invalidation alone reuses a first fetch in progress, which may predate the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }
    return lookups.subscribe((ids) => {
      [LOOKUP_LIST_QUERY_KEY, ...ids.map(getLookupQueryKey)].forEach(refetchQuery);
    });
  }, [lookups, queryClient]);
}

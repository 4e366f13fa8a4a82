import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import type { ListSourceId } from "@/types/sources";

/** Returns when the cached list was downloaded, or undefined if there is none. */
export function useListFetchedAt(sourceId: ListSourceId): string | undefined {
  const { sources } = useServices();
  const { data: fetchedAt } = useQuery({
    queryKey: ["listFetchedAt", sourceId],
    queryFn: async () => (await sources.lists[sourceId].readList())?.fetchedAt ?? null,
    staleTime: 0,
  });
  return fetchedAt ?? undefined;
}

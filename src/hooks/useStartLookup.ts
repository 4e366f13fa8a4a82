import { useRef } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { LookupRequest } from "@/types/lookup";
import type { RootStackParams } from "@/types/navigation";

import { useUpdateSettings } from "./useSettings";

/**
 * Returns a function that starts a lookup and passes its route parameters to `openResults`.
 * A call made while another is starting, as in a double tap, is ignored.
 */
export function useStartLookup(
  openResults: (params: RootStackParams["Results"]) => void,
): (request: LookupRequest) => void {
  const { lookupRunner } = useServices();
  const updateSettings = useUpdateSettings();
  const isStartingRef = useRef(false);

  return (request) => {
    if (isStartingRef.current) return;
    isStartingRef.current = true;
    void lookupRunner
      .startLookup(request)
      .then((lookupId) => {
        updateSettings(({ lookupsSinceAd }) => ({ lookupsSinceAd: lookupsSinceAd + 1 }));
        openResults({ lookupId, isNew: true });
      })
      .finally(() => {
        isStartingRef.current = false;
      });
  };
}

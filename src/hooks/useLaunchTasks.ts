import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { pruneLookups } from "@/lookup/pruneLookups";

/** Starts the background work of a launch. No screen waits for it. */
export function useLaunchTasks(isDisclaimerAccepted: boolean): void {
  const { clock, lookups, modelManager, photoFiles, sources } = useServices();

  useEffect(() => {
    // A clean-up that fails is repeated at the next launch.
    void Promise.allSettled([pruneLookups(lookups, clock.getNow()), photoFiles.deleteAllPhotos()]);
    void modelManager.restoreModel();
  }, [clock, lookups, modelManager, photoFiles]);

  useEffect(() => {
    if (!isDisclaimerAccepted) return;
    void sources.lists.recall.refreshStaleList();
    void sources.lists.importBlock.refreshStaleList();
  }, [isDisclaimerAccepted, sources]);
}

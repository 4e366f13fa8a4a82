import { useQueryClient } from "@tanstack/react-query";

import { useSnackbar } from "@/components/feedback/SnackbarHost";
import type { AppServices } from "@/contexts/appServices";
import { useServices } from "@/contexts/ServicesContext";
import { useTranslator } from "@/hooks/useTranslator";

/** Returns a function that resets the app to a fresh install. */
export function useDeleteAllData(): () => void {
  const { t } = useTranslator();
  const services = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  return () => {
    void deleteAllData(services)
      .then(() => showSnackbar({ message: t("settings.deleteAll.done") }))
      .catch(() => showSnackbar({ message: t("settings.deleteAll.failed") }))
      .finally(() => queryClient.resetQueries());
  };
}

async function deleteAllData({
  lookups,
  modelManager,
  photoFiles,
  sources,
  storage,
}: AppServices): Promise<void> {
  // Each owner deletes its own data first, which stops the work that could write it again.
  await Promise.all([
    lookups.listLookups().then((stored) => lookups.deleteLookups(stored.map(({ id }) => id))),
    sources.lists.recall.deleteList(),
    sources.lists.importBlock.deleteList(),
    modelManager.deleteModelData(),
    photoFiles.deleteAllPhotos(),
  ]);
  await storage.multiRemove(await storage.getAllKeys());
}

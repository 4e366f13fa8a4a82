import { useMutation } from "@tanstack/react-query";

import { useSnackbar } from "@/components/feedback/SnackbarHost";
import { useServices } from "@/contexts/ServicesContext";
import { useTranslator } from "@/hooks/useTranslator";
import type { Lookup } from "@/types/lookup";

/** Returns a function that deletes a lookup and offers Undo. */
export function useDeleteLookup(): (lookup: Lookup) => void {
  const { t } = useTranslator();
  const { lookups } = useServices();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: (lookup: Lookup) => lookups.deleteLookups([lookup.id]),
    onSuccess: (_result, lookup) =>
      showSnackbar({
        message: t("history.deleted"),
        action: { label: t("common.undo"), onPress: () => void lookups.restoreLookup(lookup) },
      }),
  }).mutate;
}

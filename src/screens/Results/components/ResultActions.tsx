import type { ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { useSnackbar } from "@/components/feedback/SnackbarHost";
import { useServices } from "@/contexts/ServicesContext";
import { useAllergenProfile } from "@/hooks/useAllergenProfile";
import { useLookupQuery } from "@/hooks/useLookups";
import { useTranslator } from "@/hooks/useTranslator";
import { toggleSaved } from "@/lookup/lookupUpdates";
import { buildShareText } from "@/lookup/shareText";

export function ResultActions({ lookupId }: { lookupId: string }): ReactElement | null {
  const translator = useTranslator();
  const { t } = translator;
  const { lookups, system } = useServices();
  const profile = useAllergenProfile();
  const showSnackbar = useSnackbar();
  const { data: lookup } = useLookupQuery(lookupId);
  if (!lookup) return null;

  const shareResult = (): void => {
    system
      .shareText(buildShareText(lookup, profile, translator))
      .catch(() => showSnackbar({ message: t("results.shareFailed") }));
  };

  return (
    <>
      <IconButton
        icon={lookup.saved ? "bookmark" : "bookmark-outline"}
        label={t(lookup.saved ? "results.unsave" : "results.save")}
        onPress={() => void lookups.updateLookup(lookupId, toggleSaved)}
      />
      <IconButton icon="share-variant-outline" label={t("results.share")} onPress={shareResult} />
    </>
  );
}

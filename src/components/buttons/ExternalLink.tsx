import type { ReactElement } from "react";

import { useSnackbar } from "@/components/feedback/SnackbarHost";
import { useServices } from "@/contexts/ServicesContext";
import { useTranslator } from "@/hooks/useTranslator";

import { TextButton } from "./TextButton";

export function ExternalLink({ label, url }: { label: string; url: string }): ReactElement {
  const { t } = useTranslator();
  const { system } = useServices();
  const showSnackbar = useSnackbar();

  function openLink(): void {
    system.openUrl(url).catch(() => showSnackbar({ message: t("common.linkFailed") }));
  }

  return <TextButton role="link" label={label} icon="open-in-new" onPress={openLink} />;
}

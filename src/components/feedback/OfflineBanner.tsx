import type { ReactElement } from "react";

import { useNetworkState } from "@/hooks/useNetworkState";
import { useTranslator } from "@/hooks/useTranslator";

import { NoticeStrip } from "./NoticeStrip";

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslator();
  const { isOnline } = useNetworkState();
  if (isOnline) return null;
  return <NoticeStrip isProminent icon="cloud-off-outline" message={t("common.offline")} />;
}

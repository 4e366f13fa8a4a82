import type { ReactElement } from "react";

import { Tag } from "@/components/feedback/Tag";
import { WrapRow } from "@/components/layout/WrapRow";
import { useTranslator } from "@/hooks/useTranslator";

export function CachedListTag({
  fetchedAt,
}: {
  fetchedAt: string | undefined;
}): ReactElement | null {
  const { t } = useTranslator();
  if (fetchedAt === undefined) return null;
  return (
    <WrapRow>
      <Tag icon="cloud-off-outline" label={t("results.cachedList", { fetchedAt })} />
    </WrapRow>
  );
}

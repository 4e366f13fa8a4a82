import type { ReactElement } from "react";

import { ScrollBody } from "@/components/layout/ScrollBody";
import { useTranslator } from "@/hooks/useTranslator";

import { Skeleton } from "./Skeleton";
import { SkeletonCard } from "./SkeletonCard";

/** Fills a screen's body while storage is being read. */
export function LoadingState(): ReactElement {
  const { t } = useTranslator();
  return (
    <ScrollBody>
      <Skeleton width="60%" height={24} />
      <SkeletonCard label={t("common.loading")} />
    </ScrollBody>
  );
}

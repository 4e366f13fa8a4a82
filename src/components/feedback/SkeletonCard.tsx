import type { ReactElement } from "react";

import { Card } from "@/components/layout/Card";

import { Skeleton } from "./Skeleton";

/** `label` tells a screen reader what is loading. */
export function SkeletonCard({ label }: { label: string }): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label={label}>
      <Skeleton width="55%" />
      <Skeleton height={12} />
      <Skeleton width="75%" height={12} />
    </Card>
  );
}

import type { ReactElement } from "react";

import { Skeleton } from "@/components/feedback/Skeleton";
import { SkeletonCard } from "@/components/feedback/SkeletonCard";
import { BottomBar } from "@/components/layout/BottomBar";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { WrapRow } from "@/components/layout/WrapRow";
import { Footnote } from "@/components/typography/Footnote";
import { GroupTitle } from "@/components/typography/GroupTitle";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";

import { LabelPhoto } from "./LabelPhoto";
import { RetakeButton } from "./RetakeButton";

const CHIP_WIDTHS = [116, 84, 104, 132, 96];

export function ReviewSkeleton({ photoUri }: { photoUri: string }): ReactElement {
  const { t } = useTranslator();
  return (
    <>
      <ScrollBody>
        <LabelPhoto photoUri={photoUri} />
        <GroupTitle>{t("scan.review.recognizing")}</GroupTitle>
        <SkeletonCard label={t("common.loading")} />
        <WrapRow>
          {CHIP_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={MIN_TOUCH_SIZE} />
          ))}
        </WrapRow>
        <Footnote icon="lock-outline">{t("scan.review.privacy")}</Footnote>
      </ScrollBody>
      <BottomBar>
        <RetakeButton />
      </BottomBar>
    </>
  );
}

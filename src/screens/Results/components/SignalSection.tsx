import type { ReactElement } from "react";
import { match } from "ts-pattern";

import { SkeletonCard } from "@/components/feedback/SkeletonCard";
import { IconBadge } from "@/components/media/IconBadge";
import { CATEGORY_ICONS } from "@/components/media/icons";
import { useTranslator } from "@/hooks/useTranslator";
import { isNoMatch } from "@/lookup/describeSection";
import { isFromProvince, sortByProvince } from "@/lookup/regions";
import type { Lookup } from "@/types/lookup";
import type { Section } from "@/types/sections";

import type { GapActions } from "../hooks/useGapActions";
import { GapCard } from "./GapCard";
import { NoMatchCard } from "./NoMatchCard";
import { ProfileSummary } from "./ProfileSummary";
import { ResultBlock } from "./ResultBlock";
import { SignalCard } from "./SignalCard";
import { SourceErrorCard } from "./SourceErrorCard";

interface SignalSectionProps {
  lookup: Lookup;
  section: Section;
  provinceCode: string | undefined;
  actions: GapActions;
}

/** A section's cards, which always show, followed by its state. */
export function SignalSection({
  lookup,
  section,
  provinceCode,
  actions,
}: SignalSectionProps): ReactElement {
  const { t } = useTranslator();
  const { category, state, signals, gaps, cachedListAt } = section;
  const name = t(`common.category.${category}`);
  const hasCount = signals.length > 0 || state === "checked";

  return (
    <ResultBlock
      title={name}
      badge={<IconBadge icon={CATEGORY_ICONS[category]} tone={category} />}
      status={hasCount ? String(signals.length) : t(`common.sectionState.${state}`)}
    >
      {sortByProvince(signals, provinceCode).map((signal) => (
        <SignalCard
          key={signal.sourceRef}
          signal={signal}
          cachedListAt={cachedListAt}
          isInProvince={isFromProvince(signal, provinceCode)}
        />
      ))}
      {isNoMatch(section) && <NoMatchCard section={section} />}
      {match(state)
        .with("pending", () => <SkeletonCard label={t("results.checkingSection", { name })} />)
        .with("failed", () => (
          <SourceErrorCard lookup={lookup} section={section} actions={actions} />
        ))
        .with("notChecked", "partlyChecked", () =>
          gaps.map((gap) => <GapCard key={gap.reason} gap={gap} actions={actions} />),
        )
        .with("checked", () => null)
        .exhaustive()}
      {category === "allergy" && <ProfileSummary onPress={actions.editProfile} />}
    </ResultBlock>
  );
}

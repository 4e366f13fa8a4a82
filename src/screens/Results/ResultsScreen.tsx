import type { ReactElement } from "react";

import { NoticeStrip } from "@/components/feedback/NoticeStrip";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { LookupLoader } from "@/components/layout/LookupLoader";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { useTranslator } from "@/hooks/useTranslator";
import type { RootScreenProps } from "@/types/navigation";

import { InterstitialAd } from "./components/InterstitialAd";
import { ResultActions } from "./components/ResultActions";
import { ResultsContent } from "./ResultsContent";

export function ResultsScreen({ route }: RootScreenProps<"Results">): ReactElement {
  const { t } = useTranslator();
  const { lookupId, isNew = false } = route.params;
  return (
    <Screen>
      <TopBar title={t("results.title")} actions={<ResultActions lookupId={lookupId} />} />
      <NoticeStrip message={t("results.strip")} />
      <OfflineBanner />
      <LookupLoader lookupId={lookupId}>
        {(lookup) => (
          <>
            <ResultsContent lookup={lookup} isNew={isNew} />
            {isNew && <InterstitialAd lookup={lookup} />}
          </>
        )}
      </LookupLoader>
    </Screen>
  );
}

import type { ReactElement } from "react";

import { LookupLoader } from "@/components/layout/LookupLoader";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { useTranslator } from "@/hooks/useTranslator";
import type { RootScreenProps } from "@/types/navigation";

import { ExplanationContent } from "./components/ExplanationContent";

export function ExplanationScreen({ route }: RootScreenProps<"Explanation">): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <TopBar title={t("explanation.title")} />
      <LookupLoader lookupId={route.params.lookupId}>
        {(lookup) => <ExplanationContent lookup={lookup} />}
      </LookupLoader>
    </Screen>
  );
}

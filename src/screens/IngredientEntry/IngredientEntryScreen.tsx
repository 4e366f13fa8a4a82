import type { ReactElement } from "react";

import { LookupLoader } from "@/components/layout/LookupLoader";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { useTranslator } from "@/hooks/useTranslator";
import type { RootScreenProps } from "@/types/navigation";

import { IngredientEntryForm } from "./IngredientEntryForm";

export function IngredientEntryScreen({ route }: RootScreenProps<"IngredientEntry">): ReactElement {
  const { t } = useTranslator();
  const { lookupId, textIndex } = route.params;
  return (
    <Screen>
      <TopBar title={t("results.entry.title")} />
      <LookupLoader lookupId={lookupId}>
        {(lookup) => <IngredientEntryForm lookup={lookup} textIndex={textIndex} />}
      </LookupLoader>
    </Screen>
  );
}

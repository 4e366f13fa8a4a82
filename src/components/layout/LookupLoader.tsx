import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { LoadingState } from "@/components/feedback/LoadingState";
import { StorageErrorState } from "@/components/feedback/StorageErrorState";
import { useLookupQuery } from "@/hooks/useLookups";
import { useTranslator } from "@/hooks/useTranslator";
import type { Lookup } from "@/types/lookup";
import type { RootNavigation } from "@/types/navigation";

interface LookupLoaderProps {
  lookupId: string;
  children: (lookup: Lookup) => ReactNode;
}

/** Draws a screen's body while its lookup is loading, unreadable or deleted. */
export function LookupLoader({ lookupId, children }: LookupLoaderProps): ReactNode {
  const { t } = useTranslator();
  const navigation = useNavigation<RootNavigation>();
  const { data: lookup, isError, refetch } = useLookupQuery(lookupId);

  if (lookup) return children(lookup);
  if (isError) return <StorageErrorState onRetry={refetch} />;
  if (lookup === undefined) return <LoadingState />;
  return (
    <EmptyState icon="history" title={t("results.missing.title")}>
      <Button icon="home-outline" label={t("common.goHome")} onPress={navigation.popToTop} />
    </EmptyState>
  );
}

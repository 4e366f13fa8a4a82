import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { Screen } from "@/components/layout/Screen";
import { useTranslator } from "@/hooks/useTranslator";

import { EmptyState } from "./EmptyState";

/** Replaces the navigator after a render error. `onReset` mounts the navigator again, at Home. */
export function RenderErrorScreen({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <EmptyState
        icon="wrench-outline"
        title={t("common.renderFailed.title")}
        description={t("common.renderFailed.description")}
      >
        <Button icon="home-outline" label={t("common.goHome")} onPress={onReset} />
      </EmptyState>
    </Screen>
  );
}

import type { ReactElement } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { TopBar } from "@/components/layout/TopBar";
import { Illustration } from "@/components/media/Illustration";
import { DisclaimerNotices } from "@/components/typography/DisclaimerNotices";
import { useTranslator } from "@/hooks/useTranslator";

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <TopBar title={t("settings.disclaimer")} />
      <ScrollBody>
        <Illustration icon="information-outline" />
        <DisclaimerNotices />
      </ScrollBody>
    </Screen>
  );
}

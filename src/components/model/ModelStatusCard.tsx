import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/layout/Card";
import type { IconName } from "@/components/media/Icon";
import { IconBadge } from "@/components/media/IconBadge";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { getStatusValues, hasUnfinishedDownload } from "@/explanation/modelStatus";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Tone } from "@/hooks/useToneColors";
import { useTranslator } from "@/hooks/useTranslator";
import type { ModelState, ModelStatus } from "@/types/explanation";

import { DownloadProgressCard } from "./DownloadProgressCard";

interface Badge {
  icon: IconName;
  tone?: Tone;
}

const DEFAULT_BADGE: Badge = { icon: "tray-arrow-down" };

const STATE_BADGES: Partial<Record<ModelState, Badge>> = {
  notConfigured: { icon: "information-outline" },
  missing: { icon: "file-question-outline" },
  outdated: { icon: "update" },
  corrupt: { icon: "file-alert-outline", tone: "destructive" },
  notEnoughStorage: { icon: "database-alert-outline", tone: "destructive" },
  ready: { icon: "cellphone-text" },
};

export function ModelStatusCard({ status }: { status: ModelStatus }): ReactElement {
  const { t } = useTranslator();
  const { state } = status;
  const values = getStatusValues(status);
  const title = t(`explanation.model.${state}.title`);
  const description = t(`explanation.model.${state}.description`, { replace: values });
  useAnnouncement(title);

  if (hasUnfinishedDownload(status)) {
    return (
      <DownloadProgressCard
        state={state}
        title={title}
        description={description}
        percent={values.percent}
      />
    );
  }
  return (
    <Card accessible style={styles.card}>
      <IconBadge {...(STATE_BADGES[state] ?? DEFAULT_BADGE)} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="label" color="muted">
          {description}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
});

import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Text } from "@/components/typography/Text";
import { BRAND_COLORS, SPACING } from "@/constants/theme";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useTranslator } from "@/hooks/useTranslator";

import { CameraSurface } from "./CameraSurface";
import { useCameraPermission } from "./useCameraPermission";

interface CameraGateProps {
  deniedTitle: string;
  /** Offered whenever the camera cannot be used. */
  typeAction: { label: string; onPress: () => void };
  renderViewfinder: (onCameraError: () => void) => ReactElement;
}

/** Mounts the viewfinder only while it is permitted, its screen is focused and the app is visible. */
export function CameraGate({
  deniedTitle,
  typeAction,
  renderViewfinder,
}: CameraGateProps): ReactElement {
  const { t } = useTranslator();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isActive = isFocused && isForeground;
  const { permission, openSettings } = useCameraPermission(isActive);
  const [hasFailed, setHasFailed] = useState(false);
  // The camera may be free again when the user returns.
  if (hasFailed && !isActive) setHasFailed(false);

  if (permission === "denied") {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={deniedTitle}
        description={t("scan.cameraPurpose")}
      >
        <Button icon="keyboard-outline" {...typeAction} />
        <Button variant="secondary" label={t("common.settings")} onPress={openSettings} />
      </EmptyState>
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t("scan.cameraFailed.title")}
        description={t("scan.cameraFailed.description")}
      >
        <Button icon="refresh" label={t("common.retry")} onPress={() => setHasFailed(false)} />
        <Button variant="secondary" icon="keyboard-outline" {...typeAction} />
      </EmptyState>
    );
  }
  return (
    <CameraSurface>
      {permission === "undetermined" ? (
        <View style={styles.pending}>
          <View accessible role="progressbar" aria-label={t("scan.cameraStarting")}>
            <ActivityIndicator color={BRAND_COLORS.amber} />
          </View>
          <Text variant="label" align="center">
            {t("scan.cameraPurpose")}
          </Text>
          <Button variant="secondary" icon="keyboard-outline" {...typeAction} />
        </View>
      ) : (
        isActive && renderViewfinder(() => setHasFailed(true))
      )}
    </CameraSurface>
  );
}

const styles = StyleSheet.create({
  pending: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg, padding: SPACING.xl },
});

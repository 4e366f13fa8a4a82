import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { CameraGate } from "@/components/camera/CameraGate";
import { Viewfinder } from "@/components/camera/Viewfinder";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { BRAND_COLORS, RADIUS } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";
import type { RootScreenProps } from "@/types/navigation";

/** Photographs a label for an existing lookup. */
export function LabelCaptureScreen({
  navigation,
  route,
}: RootScreenProps<"LabelCapture">): ReactElement {
  const { t } = useTranslator();
  const { lookupId } = route.params;
  const typeAction = {
    label: t("scan.typeIngredients"),
    onPress: () => navigation.replace("IngredientEntry", { lookupId }),
  };

  return (
    <Screen>
      <TopBar title={t("common.readLabel")} />
      <CameraGate
        deniedTitle={t("scan.cameraOff.ingredients")}
        typeAction={typeAction}
        renderViewfinder={(onCameraError) => (
          <Viewfinder
            mode="label"
            leadingControl={
              <Button
                isCompact
                variant="secondary"
                icon="keyboard-outline"
                {...typeAction}
                style={styles.typeButton}
              />
            }
            onPhotoTaken={(photoUri) => navigation.navigate("OcrReview", { photoUri, lookupId })}
            onCameraError={onCameraError}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  typeButton: { flexShrink: 1, borderRadius: RADIUS.sheet, backgroundColor: BRAND_COLORS.scrim },
});

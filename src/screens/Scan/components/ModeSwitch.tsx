import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { Text } from "@/components/typography/Text";
import { BRAND_COLORS, RADIUS, SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";
import type { CameraMode } from "@/types/camera";

const MODES: CameraMode[] = ["barcode", "label"];

interface ModeSwitchProps {
  selectedMode: CameraMode;
  onChange: (mode: CameraMode) => void;
}

export function ModeSwitch({ selectedMode, onChange }: ModeSwitchProps): ReactElement {
  const { t } = useTranslator();
  return (
    <View role="radiogroup" aria-label={t("scan.mode.title")} style={styles.track}>
      {MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(mode)}
            style={styles.option}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? "onInverseSurface" : "text"}
                maxFontSizeMultiplier={1.4}
              >
                {t(`scan.mode.${mode}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADIUS.pill, backgroundColor: BRAND_COLORS.scrim },
  option: { padding: SPACING.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
  selectedThumb: { backgroundColor: BRAND_COLORS.paper },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/media/Icon";
import { BRAND_COLORS, RADIUS } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";

interface TorchToggleProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchToggle({ isOn, onChange }: TorchToggleProps): ReactElement {
  const { t } = useTranslator();
  return (
    <Touchable
      role="switch"
      aria-label={t("scan.torch")}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.toggle, { backgroundColor: isOn ? BRAND_COLORS.amber : BRAND_COLORS.scrim }]}
    >
      <Icon name="flashlight" size={22} color={isOn ? BRAND_COLORS.ink : BRAND_COLORS.paper} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});

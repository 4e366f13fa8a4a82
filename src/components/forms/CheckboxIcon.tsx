import type { ReactElement } from "react";

import { Icon } from "@/components/media/Icon";
import type { ColorToken } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";

interface CheckboxIconProps {
  isChecked: boolean;
  checkedColor: ColorToken;
}

export function CheckboxIcon({ isChecked, checkedColor }: CheckboxIconProps): ReactElement {
  const colors = useColors();
  return (
    <Icon
      name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
      size={22}
      color={colors[isChecked ? checkedColor : "muted"]}
    />
  );
}

import type { ReactElement } from "react";
import { Switch } from "react-native";

import { ListRow } from "@/components/layout/ListRow";
import type { ListRowProps } from "@/components/layout/ListRow";
import { BRAND_COLORS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          hitSlop={SPACING.md}
          thumbColor={BRAND_COLORS.white}
          trackColor={{ false: colors.outline, true: colors.primary }}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}

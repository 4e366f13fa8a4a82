import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/media/Icon";
import type { IconName } from "@/components/media/Icon";
import { useColors } from "@/contexts/ColorSchemeContext";

import { Text } from "./Text";

export function Footnote({ icon, children }: { icon: IconName; children: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={colors.muted} />
      <Text variant="caption" color="muted" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  text: { flex: 1 },
});

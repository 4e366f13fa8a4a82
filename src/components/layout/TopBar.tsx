import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { Text } from "@/components/typography/Text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";

interface TopBarProps {
  title: string;
  /** At most two icon buttons. */
  actions?: ReactNode;
}

export function TopBar({ title, actions }: TopBarProps): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  // Both sides have one width, which centres the title.
  const sideStyle = [styles.side, { width: MIN_TOUCH_SIZE * (actions ? 2 : 1) }];
  return (
    <View style={styles.bar}>
      <View style={sideStyle}>
        <IconButton icon="chevron-left" label={t("common.back")} onPress={navigation.goBack} />
      </View>
      <Text
        role="heading"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={sideStyle}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", minHeight: 52, paddingHorizontal: SPACING.xs },
  side: { flexDirection: "row" },
  title: { flex: 1 },
});

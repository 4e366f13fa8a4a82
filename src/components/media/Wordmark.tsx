import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";

import { BrandMark } from "./BrandMark";

export function Wordmark(): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.row}>
      <BrandMark size={28} />
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {t("common.appName")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});

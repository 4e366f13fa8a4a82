import type { ReactElement } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { Illustration } from "@/components/media/Illustration";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";

/** From this scale, the illustration and the title would push the model's status off the screen. */
const COMPACT_FONT_SCALE = 1.4;

export function ModelIntroduction(): ReactElement {
  const { t } = useTranslator();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.introduction}>
      {fontScale < COMPACT_FONT_SCALE && (
        <>
          <Illustration icon="text-box-outline" />
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {t("explanation.introduction.title")}
          </Text>
        </>
      )}
      <Text variant="label" color="muted" align="center">
        {t("explanation.introduction.description")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
});

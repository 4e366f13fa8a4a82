import { useState } from "react";
import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/media/Icon";
import { BRAND_COLORS, RADIUS, SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";

/** The middle of the photo. A tap shows all of it, for comparison with the text. */
export function LabelPhoto({ photoUri }: { photoUri: string }): ReactElement {
  const { t } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-label={t("scan.review.photo")}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[styles.photo, isExpanded ? styles.expanded : styles.collapsed]}
    >
      <Image
        source={{ uri: photoUri }}
        resizeMode={isExpanded ? "contain" : "cover"}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.badge}>
        <Icon
          name={isExpanded ? "arrow-collapse" : "arrow-expand"}
          size={16}
          color={BRAND_COLORS.paper}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: "100%",
    borderRadius: RADIUS.card,
    backgroundColor: BRAND_COLORS.ink,
    overflow: "hidden",
  },
  collapsed: { aspectRatio: 8 / 3 },
  expanded: { aspectRatio: 3 / 4 },
  badge: {
    position: "absolute",
    top: SPACING.sm,
    right: SPACING.sm,
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND_COLORS.scrim,
  },
});

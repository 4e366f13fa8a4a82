import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";

interface ResultBlockProps {
  title: string;
  badge?: ReactNode;
  /** Shown at the end of the heading. */
  status?: string;
  children: ReactNode;
}

/** A headed region of Results. */
export function ResultBlock({ title, badge, status, children }: ResultBlockProps): ReactElement {
  return (
    <View role="region" aria-label={title} style={styles.block}>
      <View style={styles.header}>
        {badge}
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {status !== undefined && (
          <Text
            variant="label"
            weight="semibold"
            color="muted"
            align="right"
            maxFontSizeMultiplier={1.3}
            style={styles.status}
          >
            {status}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
  status: { maxWidth: "35%" },
});

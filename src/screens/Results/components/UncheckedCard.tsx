import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/layout/Card";
import { WrapRow } from "@/components/layout/WrapRow";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";

interface UncheckedCardProps {
  title: string;
  description: string;
  /** The buttons that supply what is missing. */
  children: ReactNode;
}

export function UncheckedCard({ title, description, children }: UncheckedCardProps): ReactElement {
  return (
    <Card variant="dashed" style={styles.card}>
      <View>
        <Text weight="semibold">{title}</Text>
        <Text variant="label" color="muted">
          {description}
        </Text>
      </View>
      <WrapRow>{children}</WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});

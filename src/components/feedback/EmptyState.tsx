import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ScrollBody } from "@/components/layout/ScrollBody";
import type { IconName } from "@/components/media/Icon";
import { Illustration } from "@/components/media/Illustration";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

interface EmptyStateProps {
  icon: IconName;
  /** Each sentence starts a line. */
  title: string;
  description?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen's body for an empty or error state. */
export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactElement {
  const isIllustrationVisible = !useIsShortWindow() || description === undefined;
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      {isIllustrationVisible && <Illustration icon={icon} />}
      <View style={styles.group}>
        <Text role="heading" variant="title" align="center">
          {title.replaceAll(". ", ".\n")}
        </Text>
        {description !== undefined && (
          <Text variant="label" color="muted" align="center">
            {description}
          </Text>
        )}
      </View>
      <View style={styles.group}>{children}</View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingHorizontal: SPACING.xl },
  group: { gap: SPACING.sm },
});

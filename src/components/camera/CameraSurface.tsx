import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ScrollBody } from "@/components/layout/ScrollBody";
import { BRAND_COLORS, RADIUS, SPACING } from "@/constants/theme";
import { ColorSchemeContext } from "@/contexts/ColorSchemeContext";

/** The rounded panel that holds the preview. It is dark in both colour schemes. */
export function CameraSurface({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollBody alwaysBounceVertical={false} contentContainerStyle={styles.body}>
      <View style={styles.surface}>
        <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: { paddingVertical: SPACING.md },
  surface: {
    flexGrow: 1,
    borderRadius: RADIUS.sheet,
    backgroundColor: BRAND_COLORS.ink,
    overflow: "hidden",
  },
});

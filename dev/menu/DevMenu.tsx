import { useState } from "react";
import type { ReactElement } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { RADIUS, SPACING, THEME_COLORS } from "@/constants/theme";
import { ColorSchemeProvider } from "@/contexts/ColorSchemeContext";

import { DevMenuScreen } from "./DevMenuScreen";
import type { DevEnvironment } from "./DevMenuScreen";

/** A handle in the left screen margin, where the app has no control, and the menu that it opens. */
export function DevMenu(environment: DevEnvironment): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.indicator} />
      </Pressable>
      <Modal visible={isOpen} onRequestClose={closeMenu}>
        <SafeAreaProvider>
          <ColorSchemeProvider>
            <DevMenuScreen {...environment} onClose={closeMenu} />
          </ColorSchemeProvider>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: { position: "absolute", left: 0, top: "42%", width: SPACING.lg, height: 72 },
  indicator: {
    flex: 1,
    width: 6,
    marginVertical: SPACING.sm,
    borderTopRightRadius: RADIUS.tag,
    borderBottomRightRadius: RADIUS.tag,
    backgroundColor: THEME_COLORS.light.outline,
  },
});

import { createContext, use, useEffect, useState } from "react";
import type { PropsWithChildren, ReactElement } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Touchable } from "@/components/buttons/Touchable";
import { Text } from "@/components/typography/Text";
import { BUTTON_HEIGHT, RADIUS, SPACING, TRANSITION_DURATION_MS } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useKeyboardHeight } from "@/hooks/useKeyboardHeight";

const DISPLAY_DURATION_MS = 4000;
const DISPLAY_DURATION_WITH_ACTION_MS = 8000;
/** Clears a screen's bottom bar or banner. */
const BOTTOM_OFFSET = BUTTON_HEIGHT + 2 * SPACING.lg;

interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowSnackbar = (content: SnackbarContent) => void;

const ShowSnackbarContext = createContext<ShowSnackbar>(() => undefined);

export function useSnackbar(): ShowSnackbar {
  return use(ShowSnackbarContext);
}

export function SnackbarHost({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const bottom = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight()) + BOTTOM_OFFSET;
  const [content, setContent] = useState<SnackbarContent>();

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const durationMs = content.action ? DISPLAY_DURATION_WITH_ACTION_MS : DISPLAY_DURATION_MS;
    const timer = setTimeout(() => setContent(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [content]);

  function runAction(): void {
    setContent(undefined);
    content?.action?.onPress();
  }

  return (
    <ShowSnackbarContext value={setContent}>
      {children}
      {content && (
        <Animated.View
          entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          style={[styles.snackbar, { bottom, backgroundColor: colors.inverseSurface }]}
        >
          <Text variant="label" color="onInverseSurface" style={styles.message}>
            {content.message}
          </Text>
          {content.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <Text variant="label" weight="bold" color="inversePrimary">
                {content.action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      )}
    </ShowSnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { alignItems: "center", justifyContent: "center" },
});

import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { createContext, useEffect, useEffectEvent, useRef, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSnackbar } from "@/components/feedback/SnackbarHost";
import { Text } from "@/components/typography/Text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useTranslator } from "@/hooks/useTranslator";

import { useRegisterOpenSheet } from "./SheetHost";

/** Inside a sheet, the function with which a text field reports an edit. */
export const SheetEditContext = createContext<(() => void) | undefined>(undefined);

interface SheetProps {
  title: string;
  description?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal: they have no
 * navigation context, and receive props one render late, so a text field's state belongs in a child.
 */
export function Sheet({ title, description, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const showSnackbar = useSnackbar();
  const [inputState, setInputState] = useState<"pristine" | "edited" | "discardAnnounced">(
    "pristine",
  );
  // After an edit, a stray touch on the backdrop or a swipe must not discard the text.
  const isDismissible = inputState === "pristine";
  useRegisterOpenSheet();

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  /** Handles Android's back button and VoiceOver's escape gesture. */
  function requestClose(): void {
    if (inputState !== "edited") return onClose();
    setInputState("discardAnnounced");
    showSnackbar({ message: t("common.discard.backAgain") });
  }
  const handleBackPress = useEffectEvent(requestClose);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function handleDismiss(): void {
    // The library also reports the dismissal that follows an unmount, when the ref is already null.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.xl}
      backgroundStyle={[
        styles.background,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.outline }]}
      backdropComponent={(backdropProps) => (
        <BottomSheetBackdrop
          {...backdropProps}
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          pressBehavior={isDismissible ? "close" : "none"}
          accessibilityLabel={t("common.close")}
          accessibilityHint={title}
        />
      )}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {description !== undefined && (
              <Text variant="label" color="muted">
                {description}
              </Text>
            )}
          </View>
          <SheetEditContext value={() => setInputState("edited")}>{children}</SheetEditContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  handle: { width: 36 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.xs },
});

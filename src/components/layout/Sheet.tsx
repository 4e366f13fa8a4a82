import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import type { ReactElement, ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/typography/Text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useTranslator } from "@/hooks/useTranslator";

import { useRegisterOpenSheet } from "./SheetHost";

interface SheetProps {
  title: string;
  description?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Ignores the backdrop and the swipe, so that a stray touch cannot discard typed text. */
  isForm?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal: they have no
 * navigation context, and receive props one render late, so a text field's state belongs in a child.
 */
export function Sheet({ title, description, onClose, isForm, children }: SheetProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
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

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss(): void {
    // The library also reports the dismissal that follows an unmount, when the ref is already null.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      enablePanDownToClose={!isForm}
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
          pressBehavior={isForm ? "none" : "close"}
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
          {children}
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

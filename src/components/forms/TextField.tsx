import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use, useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import type { TextInputProps } from "react-native";

import { SheetEditContext } from "@/components/layout/Sheet";
import { Text } from "@/components/typography/Text";
import { BUTTON_HEIGHT, FONT_FAMILIES, RADIUS, SPACING, TYPE_SCALE } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

const MULTILINE_MIN_HEIGHT = 116;
const MULTILINE_MAX_HEIGHT = 188;

export interface TextFieldProps extends Omit<
  TextInputProps,
  "style" | "maxLength" | "onFocus" | "onBlur"
> {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that the form can explain the limit. */
  lengthLimit?: number;
}

export function TextField({
  label,
  error,
  lengthLimit,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const reportSheetEdit = use(SheetEditContext);
  const maxHeight = useIsShortWindow() ? MULTILINE_MIN_HEIGHT : MULTILINE_MAX_HEIGHT;
  useAnnouncement(error);

  // A sheet moves above the keyboard only for the library's own input.
  const Input = reportSheetEdit ? BottomSheetTextInput : TextInput;
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const { length } = inputProps.value;

  function handleChangeText(text: string): void {
    reportSheetEdit?.();
    onChangeText?.(text);
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" weight="semibold" color="muted">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.destructive : validBorderColor,
          },
        ]}
      >
        <Input
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          {...inputProps}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text, maxHeight },
          ]}
        />
        {lengthLimit !== undefined && (
          <Text
            variant="caption"
            color={length > lengthLimit ? "destructive" : "muted"}
            align="right"
            style={styles.counter}
          >
            {`${length} / ${lengthLimit}`}
          </Text>
        )}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="label" color="destructive">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: { borderWidth: 1.5, borderRadius: RADIUS.card },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.body.fontSize,
  },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    lineHeight: TYPE_SCALE.body.lineHeight,
    textAlignVertical: "top",
  },
  counter: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});

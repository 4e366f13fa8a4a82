import { useRef, useState } from "react";
import type { Ref } from "react";
import type { ScrollView, ViewProps } from "react-native";

import { SPACING } from "@/constants/theme";

interface FieldScroll {
  scrollProps: { ref: Ref<ScrollView>; onLayout: () => void };
  /** For the direct child of the scroll view that holds the field. */
  fieldContainerProps: Pick<ViewProps, "onLayout" | "onFocus" | "onBlur">;
  scrollToField: () => void;
}

/** Scrolls a focused field to the top when the keyboard shrinks its scroll view. */
export function useFieldScroll(): FieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const [fieldOffset, setFieldOffset] = useState(0);
  const [isFocused, setIsFocused] = useState(false);

  function scrollToField(): void {
    scrollViewRef.current?.scrollTo({ y: fieldOffset - SPACING.sm });
  }

  function handleScrollViewLayout(): void {
    if (isFocused) scrollToField();
  }

  return {
    scrollProps: { ref: scrollViewRef, onLayout: handleScrollViewLayout },
    fieldContainerProps: {
      onLayout: (event) => setFieldOffset(event.nativeEvent.layout.y),
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
    scrollToField,
  };
}

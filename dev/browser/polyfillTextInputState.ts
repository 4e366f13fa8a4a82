import { TextInput } from "react-native";

/** @gorhom/bottom-sheet calls `currentlyFocusedInput` on blur, and react-native-web lacks it. */
export function polyfillTextInputState(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}

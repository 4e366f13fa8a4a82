import { TextInput } from "react-native";

const DRAG_THRESHOLD_PX = 10;

/** Makes react-native-web behave like a phone. The CSS shims are in dev/public/index.html. */
export function installBrowserShims(): void {
  polyfillTextInputState();
  ignoreClickAfterDrag();
  preventScrollOfClippedViews();
}

/** @gorhom/bottom-sheet calls `currentlyFocusedInput` on blur, and react-native-web lacks it. */
function polyfillTextInputState(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}

/** A mouse swipe ends in a click, which would also press the swiped row. */
function ignoreClickAfterDrag(): void {
  let startX = 0;
  function recordStart(event: PointerEvent): void {
    startX = event.clientX;
  }
  function filterClick(event: MouseEvent): void {
    const isPointerClick = event.detail > 0;
    const isDrag = Math.abs(event.clientX - startX) > DRAG_THRESHOLD_PX;
    if (isPointerClick && isDrag) event.stopPropagation();
  }
  document.addEventListener("pointerdown", recordStart, { capture: true });
  document.addEventListener("click", filterClick, { capture: true });
}

/** A browser scrolls an `overflow: hidden` view to a focused field, displacing an opening sheet. */
function preventScrollOfClippedViews(): void {
  function resetScroll({ target }: Event): void {
    if (target instanceof Element && getComputedStyle(target).overflowY === "hidden") {
      target.scrollTop = 0;
    }
  }
  document.addEventListener("scroll", resetScroll, { capture: true });
}

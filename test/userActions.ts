import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";

/** Barcodes of the sample products. */
export const BARCODES = {
  recalledBar: "8800000000015",
  buckwheatNoodles: "8800000000022",
  noSignals: "8800000000039",
  undeclaredEgg: "8800000000046",
  noIngredients: "8800000000053",
  noAllergenStatement: "8800000000060",
  konjacJelly: "8800000000077",
  unknownImport: "012345678905",
  inStore: "2012345012905",
};

export const NO_MATCH = "No matching record found in this source at lookup time";
export const SOURCE_ERROR = "Could not reach source – try again";
export const DAY_MS = 24 * 60 * 60 * 1000;

/** Lets storage, query notifications and the effects that they trigger run to completion. */
export async function flushUpdates() {
  for (let pass = 0; pass < 4; pass++) await act(() => jest.advanceTimersByTimeAsync(5));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export function pressButton(name, scope = screen) {
  return pressElement(scope.getByRole("button", { name }));
}

export function openTab(name) {
  return pressElement(screen.getByRole("tab", { name }));
}

/** Returns queries scoped to the region of Results with this heading. */
export function getRegion(title) {
  return within(screen.getByLabelText(title));
}

export async function submitName(name) {
  await openTab("Type");
  await selectQueryKind(0, "Product name");
  fireEvent.changeText(screen.getByLabelText("Name or barcode number"), name);
  await pressButton("Look up");
}

export async function submitIngredients(text) {
  await openTab("Type");
  await selectQueryKind(1, "Ingredient text");
  fireEvent.changeText(screen.getByLabelText("Ingredients on the label"), text);
  await pressButton("Look up");
}

export async function openHistoryRow(title) {
  await openTab("History");
  await pressButton(title);
}

/** Moves the clock without running the timers in between, as when the app is closed. */
export function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

async function selectQueryKind(selectedSegmentIndex, name) {
  if (Platform.OS === "android") return pressElement(screen.getByLabelText(name));
  // The iOS control is one native view, with no element per segment.
  fireEvent(screen.UNSAFE_getByType("RNCSegmentedControl"), "change", {
    nativeEvent: { selectedSegmentIndex },
  });
  await flushUpdates();
}

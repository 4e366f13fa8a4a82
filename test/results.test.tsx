import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { renderApp } from "./renderApp";
import {
  BARCODES,
  flushUpdates,
  getRegion,
  openHistoryRow,
  pressButton,
  submitName,
} from "./userActions";

it("keeps quick successive ticks after a relaunch", async () => {
  const app = await renderApp();
  await submitName(BARCODES.recalledBar);

  screen.getAllByRole("checkbox").forEach((checkbox) => fireEvent.press(checkbox));
  await flushUpdates();
  await app.relaunch();
  await openHistoryRow("Roasted Nut Crunch Bar");

  screen.getAllByRole("checkbox").forEach((checkbox) => expect(checkbox).toBeChecked());
});

it("shows the result and reports the failed save when storage is full", async () => {
  const app = await renderApp();
  jest.spyOn(app.storage, "setItem").mockRejectedValue(new Error("database or disk is full"));

  await submitName(BARCODES.recalledBar);

  expect(screen.getByRole("button", { name: "Recall: Same barcode" })).toBeOnTheScreen();
  expect(screen.getByText(/Could not save that change/)).toBeOnTheScreen();
});

it("shares the result with its sources and time", async () => {
  const app = await renderApp();
  await submitName(BARCODES.recalledBar);

  await pressButton("Share");

  const [text] = app.services.system.shareText.mock.lastCall;
  expect(text).toContain("Looked up 9 Jan 2027, 14:32");
  expect(text).toContain("MFDS recall and sales-suspension notices · Record 6 Jan 2027");
});

it("signals an allergen that a matching recall says is undeclared", async () => {
  await renderApp({ profile: { presetIds: ["egg"] } });

  await submitName(BARCODES.undeclaredEgg);

  expect(getRegion("Allergy").getByText(/recall notice says it was left off/)).toBeOnTheScreen();
});

it("finds an undeclared allergen after Retry from the Allergy section", async () => {
  const app = await renderApp({
    profile: { presetIds: ["egg"] },
    devSettings: { recall: "serverError" },
  });
  await submitName(BARCODES.undeclaredEgg);
  await app.updateDevSettings({ recall: "records" });

  await pressButton("Retry", getRegion("Allergy"));

  expect(screen.getByRole("button", { name: "Allergy: Egg" })).toBeOnTheScreen();
});

it("applies a profile change to the open result", async () => {
  await renderApp();
  await submitName(BARCODES.recalledBar);
  await pressButton("Choose allergens");

  fireEvent.press(screen.getByRole("checkbox", { name: "Milk" }));
  await pressButton("Back");

  expect(getRegion("Allergy").getByText(/shared-facility statement/)).toBeOnTheScreen();
});

it("announces a signal to screen readers while another source is pending", async () => {
  await renderApp({ devSettings: { productInfo: "hang" } });

  await submitName(BARCODES.recalledBar);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining("Recall: Same barcode"),
  );
});

it("follows the phone's language", async () => {
  const app = await renderApp({ language: "ko" });
  await screen.findByRole("button", { name: "라벨 읽기" });

  await app.scanBarcode(BARCODES.buckwheatNoodles);

  expect(await screen.findByText("2027년 1월 9일 14:32 조회")).toBeOnTheScreen();
});

it("offers a way back to Home after a render error", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const Preview = jest.fn(() => {
    throw new Error("camera view failed to render");
  });
  const getPermission = async () => "granted";
  await renderApp({
    services: { camera: { getPermission, requestPermission: getPermission, Preview } },
  });
  await screen.findByText("Something went wrong");
  Preview.mockImplementation(() => null);

  await pressButton("Back to Home");

  expect(screen.getByRole("tab", { name: "Scan" })).toBeSelected();
});

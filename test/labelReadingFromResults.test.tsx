import { fireEvent, screen } from "@testing-library/react-native";

import { createLookupRepository } from "@/db/lookupRepository";

import { renderApp } from "./renderApp";
import { flushUpdates, getRegion, pressButton } from "./userActions";

const UNKNOWN_BARCODE = "012345678905";
const LABEL_TEXT = "rice bran oil, beeswax";

async function openLabelCapture(devSettings = {}) {
  const textRecognizer = { recognizeText: async () => LABEL_TEXT };
  const app = await renderApp({ services: { textRecognizer } });
  await app.scanBarcode(UNKNOWN_BARCODE);
  await app.updateDevSettings(devSettings);
  await flushUpdates();
  await pressButton("Read label", getRegion("Hazard"));
  return app;
}

async function capturePhoto() {
  await pressButton("Read label");
  await screen.findByLabelText("Recognised text");
}

async function submitReview() {
  await pressButton("Look up");
  await screen.findByRole("heading", { name: "Results" });
}

function listLookups(app) {
  return createLookupRepository(app.storage, jest.fn()).listLookups();
}

it("adds the edited text to the same lookup without a question", async () => {
  const app = await openLabelCapture();
  await capturePhoto();
  await pressButton("Remove beeswax");

  await submitReview();

  expect(await listLookups(app)).toMatchObject([
    { kind: "barcode", userTexts: [{ text: "rice bran oil" }] },
  ]);
});

it("adds the text once for a double tap", async () => {
  const app = await openLabelCapture();
  await capturePhoto();

  fireEvent.press(screen.getByRole("button", { name: "Look up" }));
  fireEvent.press(screen.getByRole("button", { name: "Look up" }));
  await screen.findByRole("heading", { name: "Results" });

  expect(await listLookups(app)).toMatchObject([{ userTexts: [{ text: LABEL_TEXT }] }]);
});

it("leaves no camera screen behind Results", async () => {
  await openLabelCapture();
  await capturePhoto();
  await submitReview();

  await pressButton("Back");

  expect(screen.getByRole("tab", { name: "Scan" })).toBeSelected();
});

it("returns to the same capture screen on Retake", async () => {
  await openLabelCapture();
  await capturePhoto();

  await pressButton("Retake");

  expect(screen.getByRole("heading", { name: "Read label" })).toBeOnTheScreen();
});

it("ignores a barcode that is printed beside the ingredients", async () => {
  const app = await openLabelCapture();

  await app.scanBarcode("8800000000015");

  expect(await listLookups(app)).toHaveLength(1);
});

it("starts a new lookup from Scan after a capture from Results was abandoned", async () => {
  const app = await openLabelCapture();
  await pressButton("Back");
  await pressButton("Back");

  await capturePhoto();
  await submitReview();

  expect(await listLookups(app)).toMatchObject([
    { kind: "ingredient" },
    { kind: "barcode", userTexts: [] },
  ]);
});

it.each([
  ["working", {}],
  ["denied", { cameraPermission: "denied" }],
  ["failing", { camera: "mountError" }],
])("offers typing into the same lookup when the camera is %s", async (_name, devSettings) => {
  const app = await openLabelCapture(devSettings);

  await pressButton("Type the ingredients");
  fireEvent.changeText(await screen.findByLabelText("Ingredients on the label"), "rice, salt");
  await submitReview();

  expect(await listLookups(app)).toMatchObject([{ userTexts: [{ text: "rice, salt" }] }]);
});

import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "./renderApp";
import { flushUpdates, pressButton } from "./userActions";

it("takes one photo for a double tap", async () => {
  const app = await renderApp();
  const button = screen.getByRole("button", { name: "Read label" });

  // One batch, so that the second tap arrives before the button is disabled.
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  const photoUris = app.getPhotoUris();
  await flushUpdates();

  expect(photoUris).toHaveLength(1);
});

it("reports a failed capture", async () => {
  await renderApp({ devSettings: { camera: "captureError" } });

  await pressButton("Read label");

  expect(await screen.findByText("Could not take the photo. Try again.")).toBeOnTheScreen();
});

it("captures again after a failed capture", async () => {
  const app = await renderApp({ devSettings: { camera: "captureError" } });
  await pressButton("Read label");
  await app.updateDevSettings({ camera: "working" });

  await pressButton("Read label");

  expect(await screen.findByLabelText("Recognised text")).toBeOnTheScreen();
});

it("expands the photo on a tap", async () => {
  await renderApp();
  await pressButton("Read label");
  await screen.findByLabelText("Recognised text");

  await pressButton("Photo of the label");

  expect(screen.getByRole("button", { name: "Photo of the label" })).toBeExpanded();
});

it.each([
  ["Look up", "text"],
  ["Retake", "text"],
  ["Back", "text"],
  ["Retake", "hang"],
  ["Retake", "empty"],
  ["Back", "error"],
])("deletes the photo on %s when textRecognition is %s", async (buttonName, textRecognition) => {
  const app = await renderApp({ devSettings: { textRecognition } });
  await pressButton("Read label");
  expect(app.getPhotoUris()).toHaveLength(1);

  await pressButton(buttonName);

  expect(app.getPhotoUris()).toEqual([]);
});

it("deletes a photo that arrives after the user left Scan, without opening it", async () => {
  const app = await renderApp();

  fireEvent.press(screen.getByRole("button", { name: "Read label" }));
  fireEvent.press(screen.getByRole("tab", { name: "History" }));
  await app.advanceTime(0);

  expect(app.getPhotoUris()).toEqual([]);
  expect(screen.getByRole("tab", { name: "History" })).toBeSelected();
});

it("deletes at the next launch a photo whose deletion failed", async () => {
  const app = await renderApp();
  jest.spyOn(app.services.photoFiles, "deletePhoto").mockRejectedValue(new Error("EBUSY"));
  await pressButton("Read label");
  await pressButton("Back");
  expect(app.getPhotoUris()).toHaveLength(1);

  await app.relaunch();

  expect(app.getPhotoUris()).toEqual([]);
});

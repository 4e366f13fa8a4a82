import { screen, userEvent } from "@testing-library/react-native";

import { START_TIME, renderApp } from "./renderApp";

const HOUR_MS = 3_600_000;

it("renders the app in the given language", async () => {
  await renderApp({ language: "ko" });

  expect(screen.getByRole("button", { name: "설정" })).toBeOnTheScreen();
});

it("keeps the time when a test renders the app again", async () => {
  const app = await renderApp();
  await app.advanceTime(HOUR_MS);

  await renderApp({ storage: app.storage });

  expect(Date.now() - START_TIME.getTime()).toBeGreaterThanOrEqual(HOUR_MS);
});

it("records the query string of a source request", async () => {
  const app = await renderApp();

  await app.scanBarcode("8800000000015");

  expect(app.requests).toContainEqual(expect.stringContaining("brcd_no=08800000000015"));
});

it("delivers the hardware back button to the navigator", async () => {
  const app = await renderApp();
  await userEvent.press(screen.getByRole("button", { name: "Settings" }));

  await app.pressHardwareBack();

  expect(screen.queryByRole("heading", { name: "Settings" })).not.toBeOnTheScreen();
});

it("logs no warning through a scan, a relaunch and History", async () => {
  const consoleError = jest.spyOn(console, "error");
  const app = await renderApp();

  await app.scanBarcode("8800000000015");
  await app.updateDevSettings({ network: "offline" });
  await app.setAppState("background");
  await app.relaunch();
  await userEvent.press(screen.getByRole("tab", { name: "History" }));
  await screen.findByText("Roasted Nut Crunch Bar");

  expect(consoleError).not.toHaveBeenCalled();
});

it("renders a sheet outside the screen that it hides from screen readers", async () => {
  await renderApp();

  await userEvent.press(screen.getByRole("button", { name: "Choose a sample pack" }));

  expect(screen.getByRole("heading", { name: "Sample packs" })).toBeOnTheScreen();
});

import { fireEvent, screen } from "@testing-library/react-native";

import { DOWNLOAD_DURATION_MS } from "../dev/explanation/standInModelFiles";
import {
  BYLINE,
  FOOTER,
  downloadAndExplain,
  finishDownload,
  getTotalFileSize,
  openExplanation,
} from "./explanationSteps";
import { renderApp } from "./renderApp";
import { pressButton } from "./userActions";

function getProgress(name) {
  return screen.getByRole("progressbar", { name }).props["aria-valuenow"];
}

async function openModelSettings() {
  await pressButton("Settings");
  await pressButton(/^AI model/);
}

async function startDownloadFromSettings() {
  const app = await renderApp();
  await openModelSettings();
  await pressButton("Download");
  return app;
}

it("acceptance check 9: downloads with progress, then explains offline with the footer", async () => {
  const app = await openExplanation();
  expect(screen.getByText("480 MB · Needs 960 MB of free storage")).toBeOnTheScreen();

  await pressButton("Download");
  await app.advanceTime(DOWNLOAD_DURATION_MS / 2);
  expect(getProgress("Downloading model")).toBeGreaterThanOrEqual(50);

  await app.advanceTime(DOWNLOAD_DURATION_MS / 2);
  expect(getProgress("Verifying the download")).toBe(100);

  await app.updateDevSettings({ network: "offline" });
  await finishDownload(app);
  expect(screen.getByText(/Peanut appears in the allergen statement/)).toBeOnTheScreen();
  expect(screen.getByText(FOOTER)).toBeOnTheScreen();
});

it("acceptance check 10: removes a corrupt download and offers Retry", async () => {
  const app = await downloadAndExplain({ devSettings: { model: "corrupt" } });
  expect(screen.getByText("The download was corrupt")).toBeOnTheScreen();
  expect(await getTotalFileSize(app)).toBe(0);

  await app.updateDevSettings({ model: "valid" });
  await pressButton("Retry");
  await finishDownload(app);
  expect(screen.getByText(BYLINE)).toBeOnTheScreen();
});

it("says when there is not enough storage", async () => {
  await downloadAndExplain({ devSettings: { model: "noSpace" } });

  expect(screen.getByText("Not enough storage")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("offers no download in a build without a model", async () => {
  await openExplanation({ devSettings: { model: "notConfigured" } });

  expect(screen.getByText("Not available in this version")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Download" })).toBeNull();
});

it("waits on mobile data until Wi-Fi only is turned off", async () => {
  const app = await downloadAndExplain({ devSettings: { network: "mobile" } });
  expect(getProgress("Waiting for Wi-Fi")).toBe(0);

  fireEvent(screen.getByLabelText("Wi-Fi only"), "valueChange", false);
  await finishDownload(app);

  expect(screen.getByText(BYLINE)).toBeOnTheScreen();
});

it("resumes an interrupted download", async () => {
  const app = await openExplanation();
  jest
    .spyOn(app.services.modelFiles, "startTransfer")
    .mockReturnValueOnce({ result: Promise.resolve({ state: "failed" }) });
  await pressButton("Download");
  await screen.findByText("Download interrupted");

  await pressButton("Resume");
  await finishDownload(app);

  expect(screen.getByText(BYLINE)).toBeOnTheScreen();
});

it("removes the partial file when the download is cancelled", async () => {
  const app = await startDownloadFromSettings();
  await app.advanceTime(DOWNLOAD_DURATION_MS / 2);

  await pressButton("Cancel download");
  await finishDownload(app);

  expect(screen.getByRole("button", { name: "Download" })).toBeOnTheScreen();
  expect(await getTotalFileSize(app)).toBe(0);
});

it("continues the download after the user leaves the screen", async () => {
  const app = await startDownloadFromSettings();

  await pressButton("Back");
  await finishDownload(app);

  expect(screen.getByRole("button", { name: "AI model, Ready · 480 MB" })).toBeOnTheScreen();
});

it("resumes the download after a relaunch", async () => {
  const app = await startDownloadFromSettings();
  await app.advanceTime(DOWNLOAD_DURATION_MS / 2);

  await app.relaunch();
  await openModelSettings();

  expect(getProgress("Downloading model")).toBeGreaterThanOrEqual(50);
});

it.each([
  ["Delete", 0],
  ["Cancel", 480_000_000],
])("answering %s to Delete model leaves %i bytes", async (answer, expectedSize) => {
  const app = await startDownloadFromSettings();
  await finishDownload(app);

  await pressButton("Delete model");
  await pressButton(answer);

  expect(await getTotalFileSize(app)).toBe(expectedSize);
});

it("stops the download when all local data is deleted", async () => {
  const app = await startDownloadFromSettings();
  await pressButton("Back");

  await pressButton("Delete all local data");
  await pressButton("Delete everything");
  await finishDownload(app);

  expect(await app.storage.getAllKeys()).toEqual([]);
});

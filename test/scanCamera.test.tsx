import { screen } from "@testing-library/react-native";

import { createStandInCameraServices } from "../dev/camera/createStandInCameraServices";
import { createDevSettingsStore } from "../dev/devSettings";
import { renderApp } from "./renderApp";
import { openTab, pressButton, pressElement } from "./userActions";

const DENIED_MESSAGE = "Camera is off. Type the product instead";

function isPreviewMounted() {
  return screen.queryByLabelText("Choose a sample pack", { includeHiddenElements: true }) !== null;
}

/** Home's header has an icon button of the same name. */
function getPhoneSettingsButton() {
  return screen.getByText("Settings");
}

function createCamera(overrides) {
  return { ...createStandInCameraServices(createDevSettingsStore()).camera, ...overrides };
}

/** Android after one refusal: another request would prompt again. */
function createRefusingCamera() {
  return createCamera({
    getPermission: async () => "undetermined",
    requestPermission: jest.fn(async () => "denied"),
  });
}

describe("permission", () => {
  it("acceptance check 2: a denied camera shows the message, Settings and a link to Type", async () => {
    await renderApp({ devSettings: { cameraPermission: "denied" } });

    expect(screen.getByRole("heading", { name: DENIED_MESSAGE })).toBeOnTheScreen();
    expect(getPhoneSettingsButton()).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Type a product" })).toBeOnTheScreen();
  });

  it("opens the Type tab from the denied state", async () => {
    await renderApp({ devSettings: { cameraPermission: "denied" } });

    await pressButton("Type a product");

    expect(screen.getByRole("tab", { name: "Type" })).toBeSelected();
  });

  it("opens the phone's settings from the denied state", async () => {
    const app = await renderApp({ devSettings: { cameraPermission: "denied" } });

    await pressElement(getPhoneSettingsButton());

    expect(app.services.system.openSettings).toHaveBeenCalledTimes(1);
  });

  it("reports that the phone's settings did not open", async () => {
    const app = await renderApp({ devSettings: { cameraPermission: "denied" } });
    app.services.system.openSettings.mockRejectedValue(new Error("No activity found"));

    await pressElement(getPhoneSettingsButton());

    expect(await screen.findByText(/Could not open Settings/)).toBeOnTheScreen();
  });

  it.each([
    ["denied", "granted", true],
    ["granted", "denied", false],
  ])("follows a change from %s to %s in the phone's settings", async (before, after, expected) => {
    const app = await renderApp({ devSettings: { cameraPermission: before } });

    await app.setAppState("background");
    await app.updateDevSettings({ cameraPermission: after });
    await app.setAppState("active");

    expect(isPreviewMounted()).toBe(expected);
  });

  it("shows a loading state while the prompt is open", async () => {
    const camera = createCamera({ requestPermission: () => new Promise(() => {}) });

    await renderApp({ services: { camera } });

    expect(screen.getByRole("progressbar", { name: "Starting the camera" })).toBeOnTheScreen();
  });

  it("does not prompt again when a refused prompt returns the app to the foreground", async () => {
    const camera = createRefusingCamera();
    const app = await renderApp({ services: { camera } });

    await app.setAppState("background");
    await app.setAppState("active");

    expect(camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  it("prompts again after a visit to the phone's settings", async () => {
    const camera = createRefusingCamera();
    const app = await renderApp({ services: { camera } });

    await pressElement(getPhoneSettingsButton());
    await app.setAppState("background");
    await app.setAppState("active");

    expect(camera.requestPermission).toHaveBeenCalledTimes(2);
  });

  it("treats a failed permission read as denied", async () => {
    const camera = createCamera({ getPermission: () => Promise.reject(new Error("No module")) });

    await renderApp({ services: { camera } });

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });
});

describe("preview", () => {
  it("runs only on the Scan steps of Scan, Results, Scan, History, background", async () => {
    const app = await renderApp();
    const steps = [
      () => app.scanBarcode("8800000000015"),
      () => pressButton("Back"),
      () => openTab("History"),
      () => app.setAppState("background"),
    ];

    const mountStates = [isPreviewMounted()];
    for (const runStep of steps) {
      await runStep();
      mountStates.push(isPreviewMounted());
    }

    expect(mountStates).toEqual([true, false, true, false, false]);
  });

  it("stops when the app goes to the background on Scan", async () => {
    const app = await renderApp();

    await app.setAppState("background");

    expect(isPreviewMounted()).toBe(false);
  });

  it("says that the camera could not start, and offers typing", async () => {
    await renderApp({ devSettings: { camera: "mountError" } });

    expect(screen.getByText("Could not start the camera")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Type a product" })).toBeOnTheScreen();
  });

  it("starts a failed camera again on Retry", async () => {
    const app = await renderApp({ devSettings: { camera: "mountError" } });
    await app.updateDevSettings({ camera: "working" });

    await pressButton("Retry");

    expect(isPreviewMounted()).toBe(true);
  });

  it("starts a failed camera again on return from another app", async () => {
    const app = await renderApp({ devSettings: { camera: "mountError" } });

    await app.setAppState("background");
    await app.updateDevSettings({ camera: "working" });
    await app.setAppState("active");

    expect(isPreviewMounted()).toBe(true);
  });
});

describe("torch", () => {
  it("turns on with its toggle", async () => {
    await renderApp();

    await pressElement(screen.getByRole("switch", { name: "Torch" }));

    expect(screen.getByRole("switch", { name: "Torch" })).toBeChecked();
  });

  it("is off after a return from the background", async () => {
    const app = await renderApp();
    await pressElement(screen.getByRole("switch", { name: "Torch" }));

    await app.setAppState("background");
    await app.setAppState("active");

    expect(screen.getByRole("switch", { name: "Torch" })).not.toBeChecked();
  });
});

it("scans the sample pack that is chosen in the stand-in camera", async () => {
  await renderApp();

  await pressButton("Choose a sample pack");
  await pressButton(/^아침 현미 누룽지/);
  await pressButton("Scan 아침 현미 누룽지");

  expect(await screen.findByRole("heading", { name: "아침 현미 누룽지" })).toBeOnTheScreen();
});

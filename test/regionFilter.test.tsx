import { fireEvent, screen } from "@testing-library/react-native";

import { BUSAN_COORDINATES } from "../dev/services/standInLocation";
import { ADVERTISING_ID, renderApp } from "./renderApp";
import {
  flushUpdates,
  pressButton,
  pressElement,
  submitIngredients,
  submitName,
} from "./userActions";

const FILTER_ON = { regionFilterOn: true };
/** Matches the first digits of either stand-in coordinate, or a field that would hold one. */
const COORDINATE_PATTERN = new RegExp(
  [
    ...Object.values(BUSAN_COORDINATES).map((degrees) => `(?<![:\\d])${Math.trunc(degrees)}\\.\\d`),
    "latitude",
    "longitude",
    "busan",
  ].join("|"),
  "i",
);

function getRecallCards() {
  return screen.getAllByText(/^Matched by name only/);
}

function createLocation(getCoarsePosition) {
  return {
    requestPermission: jest.fn(async () => true),
    getCoarsePosition: jest.fn(getCoarsePosition),
  };
}

it("acceptance check 12: denied location turns the filter off, shows all regions and sends no coordinates", async () => {
  const app = await renderApp({
    settings: FILTER_ON,
    devSettings: { locationPermission: "denied" },
  });

  await submitName("고춧가루");

  expect(getRecallCards()).toHaveLength(4);
  expect(screen.getByText(/the regional filter was turned off/)).toBeOnTheScreen();
  expect(app.requests.join()).not.toMatch(COORDINATE_PATTERN);
  await pressButton("Back");
  await pressButton("Settings");
  expect(screen.getByRole("switch", { name: "Regional recall filter" })).not.toBeChecked();
});

it("turns the switch off again when the permission is refused in Settings", async () => {
  await renderApp({ devSettings: { locationPermission: "denied" } });
  await pressButton("Settings");

  fireEvent(screen.getByRole("switch"), "valueChange", true);
  await flushUpdates();

  expect(screen.getByRole("switch")).not.toBeChecked();
  expect(screen.getByText(/the regional filter was turned off/)).toBeOnTheScreen();
});

it("sorts the user's province first and hides no notice", async () => {
  await renderApp({ settings: FILTER_ON });

  await submitName("고춧가루");

  expect(getRecallCards()).toHaveLength(4);
  expect(getRecallCards()[0]).toHaveTextContent(/갯바람상회/);
});

it("shows the result while the position is still unknown", async () => {
  await renderApp({
    settings: FILTER_ON,
    services: { location: createLocation(() => new Promise(() => undefined)) },
  });

  await submitName("고춧가루");

  expect(getRecallCards()).toHaveLength(4);
});

it("reads one position per lookup, however often the lookup changes", async () => {
  const location = createLocation(async () => BUSAN_COORDINATES);
  await renderApp({ settings: FILTER_ON, services: { location } });
  await submitName("고춧가루");

  await pressElement(screen.getAllByRole("checkbox")[0]);

  expect(location.getCoarsePosition).toHaveBeenCalledTimes(1);
});

it("does not ask for location while the filter is off", async () => {
  const location = createLocation(async () => BUSAN_COORDINATES);
  await renderApp({ services: { location } });

  await submitName("고춧가루");

  expect(location.requestPermission).not.toHaveBeenCalled();
});

describe("with location granted", () => {
  it("puts no coordinates in a request or a stored value", async () => {
    const app = await renderApp({ settings: FILTER_ON });

    await submitName("고춧가루");

    expect(screen.getByText("Business in your province")).toBeOnTheScreen();
    const storedValues = await app.storage.multiGet(await app.storage.getAllKeys());
    expect([...app.requests, ...storedValues].join()).not.toMatch(COORDINATE_PATTERN);
  });

  it("sends neither ingredient text nor the profile to a source or the ad slot", async () => {
    const app = await renderApp({
      settings: { ...FILTER_ON, lookupsSinceAd: 4 },
      profile: { presetIds: ["peanut"] },
    });

    await submitIngredients("wheat flour, peanut oil");

    expect(app.requests.join()).not.toMatch(/wheat|flour|peanut/);
    expect(app.services.adSlot.showBanner.mock.calls).toEqual([[ADVERTISING_ID]]);
    expect(app.services.adSlot.maybeShowInterstitial.mock.calls).toEqual([[false, ADVERTISING_ID]]);
  });
});

import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { renderApp } from "./renderApp";
import { BARCODES, flushUpdates, pressButton, submitName } from "./userActions";

const AD_DUE = { lookupsSinceAd: 4 };

function queryInterstitial() {
  return screen.queryByRole("button", { name: "Close ad" });
}

function createSlowAdSlot(delayMs) {
  return {
    showBanner: async () => null,
    maybeShowInterstitial: () =>
      new Promise((resolve) => setTimeout(resolve, delayMs, <Text>Ad</Text>)),
  };
}

it("shows the banner on Home", async () => {
  await renderApp();

  expect(await screen.findByText("Ad")).toBeOnTheScreen();
});

it("shows an interstitial on every fifth lookup", async () => {
  await renderApp();
  const lookupNumbersWithAd = [];

  for (let lookupNumber = 1; lookupNumber <= 10; lookupNumber++) {
    await submitName(BARCODES.noSignals);
    if (queryInterstitial()) {
      lookupNumbersWithAd.push(lookupNumber);
      await pressButton("Close ad");
    }
    await pressButton("Back");
  }

  expect(lookupNumbersWithAd).toEqual([5, 10]);
});

it("shows no interstitial over a recall card, even if the slot delivers one", async () => {
  await renderApp({ settings: AD_DUE, services: { adSlot: createSlowAdSlot(0) } });

  await submitName(BARCODES.recalledBar);
  await flushUpdates();

  expect(queryInterstitial()).toBeNull();
});

it("does not ask for an interstitial while a source is pending", async () => {
  const app = await renderApp({ settings: AD_DUE, devSettings: { productInfo: "hang" } });

  await submitName(BARCODES.noSignals);

  expect(app.services.adSlot.maybeShowInterstitial).not.toHaveBeenCalled();
});

it("discards an interstitial when a recall card arrives while it loads", async () => {
  const app = await renderApp({ settings: AD_DUE, services: { adSlot: createSlowAdSlot(1000) } });
  await submitName(BARCODES.unknownImport);
  await pressButton("Add the name");
  fireEvent.changeText(screen.getByLabelText("Name or barcode number"), "고춧가루");
  await pressButton("Look up");

  await app.advanceTime(1500);

  expect(queryInterstitial()).toBeNull();
});

it.each([
  [1000, true],
  [5000, false],
])("shows an interstitial that takes %d ms to load: %s", async (delayMs, isShown) => {
  const app = await renderApp({
    settings: AD_DUE,
    services: { adSlot: createSlowAdSlot(delayMs) },
  });
  await submitName(BARCODES.noSignals);

  await app.advanceTime(delayMs + 500);

  expect(queryInterstitial() !== null).toBe(isShown);
});

it.each(["error", "hang"])(
  "shows the same text with a slot in mode %s as with no fill",
  async (mode) => {
    async function getVisibleText(ads) {
      await renderApp({ settings: AD_DUE, devSettings: { ads } });
      await submitName(BARCODES.noSignals);
      return screen
        .getAllByText(/./, { includeHiddenElements: true })
        .map(({ props }) => String(props.children));
    }

    expect(await getVisibleText(mode)).toEqual(await getVisibleText("noFill"));
  },
);

import { fireEvent, screen } from "@testing-library/react-native";

import { ADVERTISING_ID, renderApp } from "./renderApp";
import {
  BARCODES,
  flushUpdates,
  getRegion,
  pressButton,
  submitIngredients,
  submitName,
} from "./userActions";

const MANGO_PROFILE = { customTerms: [{ id: "mango", label: "Mango", synonyms: [] }] };

async function openSetting(name) {
  await pressButton("Settings");
  await pressButton(name);
}

async function addTerm(label) {
  await pressButton("Add a term");
  fireEvent.changeText(screen.getByLabelText("Allergen"), label);
  await pressButton("Save");
}

describe("the allergen profile", () => {
  it("starts with 22 presets, all off", async () => {
    await renderApp();

    await openSetting(/^Allergen profile/);

    expect(screen.getAllByRole("checkbox", { checked: false })).toHaveLength(22);
  });

  it("keeps quick successive toggles after a relaunch", async () => {
    const app = await renderApp();
    await openSetting(/^Allergen profile/);

    ["Egg", "Milk", "Peanut"].forEach((name) =>
      fireEvent.press(screen.getByRole("checkbox", { name })),
    );
    await flushUpdates();
    await app.relaunch();
    await pressButton("Settings");

    expect(screen.getByText("Egg, Milk, Peanut")).toBeOnTheScreen();
  });

  it("leaves a toggle off and says so when it cannot be stored", async () => {
    const app = await renderApp();
    await openSetting(/^Allergen profile/);
    jest.spyOn(app.storage, "setItem").mockRejectedValue(new Error("database or disk is full"));

    fireEvent.press(screen.getByRole("checkbox", { name: "Milk" }));

    expect(await screen.findByText(/Could not save that change/)).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Milk" })).not.toBeChecked();
  });

  it("prefills the Korean names of sesame", async () => {
    await renderApp();
    await openSetting(/^Allergen profile/);

    await addTerm("sesame");

    expect(screen.getByText(/^Also: .*참기름/)).toBeOnTheScreen();
  });

  it("replaces edited names when another suggestion is chosen", async () => {
    await renderApp();
    await openSetting(/^Allergen profile/);
    await pressButton("Add a term");
    fireEvent.changeText(screen.getByLabelText("Other names (optional)"), "참깨");

    fireEvent.press(screen.getByRole("radio", { name: "Almond" }));

    expect(screen.getByLabelText("Other names (optional)")).toHaveDisplayValue(/아몬드/);
  });

  it("refuses a blank term", async () => {
    await renderApp();
    await openSetting(/^Allergen profile/);

    await addTerm("   ");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter the allergen’s name.");
  });

  it("reports a custom term with no Korean name as not checked on a Korean label", async () => {
    await renderApp({ profile: MANGO_PROFILE });

    await submitIngredients("설탕, 망고농축액. 우유 함유");

    expect(getRegion("Allergy").getByText("These terms were not checked: Mango")).toBeOnTheScreen();
  });

  it("matches a custom term by a name that the user adds", async () => {
    await renderApp({ profile: MANGO_PROFILE });
    await submitIngredients("설탕, 망고농축액. 우유 함유");
    await pressButton("Add other names");
    await pressButton("Mango");

    fireEvent.changeText(screen.getByLabelText("Other names (optional)"), "망고");
    await pressButton("Save");
    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Allergy: Mango" })).toBeOnTheScreen();
  });

  it("restores a deleted term on Undo", async () => {
    await renderApp({ profile: MANGO_PROFILE });
    await openSetting(/^Allergen profile/);
    await pressButton("Mango");
    await pressButton("Delete");
    expect(screen.queryByRole("button", { name: "Mango" })).toBeNull();

    await pressButton("Undo");

    expect(screen.getByRole("button", { name: "Mango" })).toBeOnTheScreen();
  });
});

it("shows when both lists were downloaded", async () => {
  await renderApp();

  await openSetting(/^Data sources/);

  expect(screen.getAllByText("List updated 9 Jan 2027, 14:32")).toHaveLength(2);
});

it("requests ads with a new ID after the advertising ID is reset", async () => {
  const app = await renderApp();
  await openSetting("Reset advertising ID preference");

  await pressButton("Reset");

  const [advertisingId] = app.services.adSlot.showBanner.mock.lastCall;
  expect(advertisingId).not.toBe(ADVERTISING_ID);
});

describe("Delete all local data", () => {
  async function deleteAllData() {
    await openSetting("Delete all local data");
    await pressButton("Delete everything");
  }

  it("leaves no key, even after a running source settles", async () => {
    const app = await renderApp({ devSettings: { productInfo: "hang" }, profile: MANGO_PROFILE });
    await submitName(BARCODES.recalledBar);
    await pressButton("Back");

    await deleteAllData();
    await app.advanceTime(60_000);

    expect(await app.storage.getAllKeys()).toEqual([]);
  });

  it("returns to the disclaimer, and then to an empty profile", async () => {
    await renderApp({ profile: MANGO_PROFILE });

    await deleteAllData();
    await pressButton("I understand");
    await pressButton("Settings");

    expect(screen.getByRole("button", { name: "Allergen profile, Not set up" })).toBeOnTheScreen();
  });
});

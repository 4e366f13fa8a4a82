import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "./renderApp";
import {
  BARCODES,
  NO_MATCH,
  getRegion,
  openTab,
  pressButton,
  pressElement,
  submitIngredients,
  submitName,
} from "./userActions";

const RECALL = "Recall/Sales suspension";
const MILK_PROFILE = { presetIds: ["milk"] };

async function addName(name) {
  await pressButton(/^Add the (Korean )?name/);
  fireEvent.changeText(screen.getByLabelText("Name or barcode number"), name);
  await pressButton("Look up");
}

async function typeLabel(text) {
  await pressButton("Read label", getRegion("Allergy"));
  await pressButton(/^Type/);
  fireEvent.changeText(screen.getByLabelText("Ingredients on the label"), text);
}

it.each(["Allergy", "Hazard", "Import ban"])(
  "does not check %s for a product with no ingredient text",
  async (title) => {
    await renderApp({ profile: MILK_PROFILE });

    await submitName(BARCODES.noIngredients);

    expect(getRegion(title).getByText("Not checked")).toBeOnTheScreen();
    expect(getRegion(title).getByRole("button", { name: "Read label" })).toBeOnTheScreen();
    expect(getRegion(title).queryByText(NO_MATCH)).toBeNull();
  },
);

it("makes Read label the main action while there is no ingredient list", async () => {
  await renderApp();
  await submitName(BARCODES.unknownImport);

  await pressElement(screen.getAllByRole("button").at(-1));

  expect(screen.getByRole("heading", { name: "Read label" })).toBeOnTheScreen();
});

it("never reports no match for text in another script", async () => {
  await renderApp({ profile: { presetIds: ["peanut"] } });

  await submitIngredients("花生、白砂糖、食用盐");

  expect(getRegion("Allergy").getByText("The text is not in Korean or English")).toBeOnTheScreen();
  expect(screen.queryByText(/No matching record/)).toBeNull();
});

it("reports no match in all four sections of a fully checked product", async () => {
  await renderApp({ profile: MILK_PROFILE });

  await submitName(BARCODES.noSignals);

  expect(screen.getAllByText(NO_MATCH)).toHaveLength(4);
  expect(screen.queryByText(/Partly checked|Not checked/)).toBeNull();
});

describe("an in-store code", () => {
  it("makes no product request and says why", async () => {
    const app = await renderApp();

    await submitName(BARCODES.inStore);

    expect(app.requests.join()).not.toContain(BARCODES.inStore);
    expect(screen.getByText(/This is a shop’s own barcode/)).toBeOnTheScreen();
  });

  it("is still matched against recalls, and shows the lot verbatim", async () => {
    await renderApp();

    await submitName(BARCODES.inStore);

    expect(getRegion(RECALL).getByText("(소비기한) 2027.1.6")).toBeOnTheScreen();
    expect(getRegion(RECALL).getByText(/Compare these with your pack/)).toBeOnTheScreen();
  });
});

describe("completing a lookup", () => {
  it("reports an unknown barcode as only partly checked for recalls", async () => {
    await renderApp();

    await submitName(BARCODES.unknownImport);

    expect(screen.getByRole("button", { name: "Recall: Partly checked" })).toBeOnTheScreen();
  });

  it("matches recalls by an added name", async () => {
    await renderApp();
    await submitName(BARCODES.unknownImport);

    await addName("고춧가루");

    expect(getRegion(RECALL).getAllByText(/Matched by name only/)).toHaveLength(4);
  });

  it("offers the products with a name that is added to an unknown barcode", async () => {
    await renderApp({ profile: { presetIds: ["buckwheat"] } });
    await submitName(BARCODES.unknownImport);
    await addName("들녘 메밀국수");

    await pressButton(/^들녘 메밀국수/);

    expect(screen.getByRole("button", { name: "Allergy: Buckwheat" })).toBeOnTheScreen();
  });

  it("searches the product sources for a Korean name that is added to an English one", async () => {
    await renderApp({ profile: { presetIds: ["buckwheat"] } });
    await submitName("Soba");

    await addName("들녘 메밀국수");

    expect(screen.getByRole("button", { name: "Allergy: Buckwheat" })).toBeOnTheScreen();
  });

  it("corrects a misspelt name", async () => {
    await renderApp();
    await submitName("고추가루");
    await pressButton("Correct the name");
    fireEvent.changeText(screen.getByDisplayValue("고추가루"), "고춧가루");

    await pressButton("Look up");

    expect(getRegion(RECALL).getAllByText(/Matched by name only/)).toHaveLength(4);
  });

  it("keeps a typed name after one press of Android's back button, and closes after two", async () => {
    const app = await renderApp();
    await submitName(BARCODES.unknownImport);
    await pressButton("Add the name");
    fireEvent.changeText(screen.getByLabelText("Name or barcode number"), "메밀");

    await app.pressHardwareBack();
    expect(screen.getByDisplayValue("메밀")).toBeOnTheScreen();

    await app.pressHardwareBack();
    expect(screen.getByRole("button", { name: "Add the name" })).toBeOnTheScreen();
  });

  it("looks up a barcode that is added in place of a name", async () => {
    await renderApp();
    await submitIngredients("oats, salt");

    await addName("8 800000 000015");

    expect(screen.getByText("Deulnyeok Foods · 8800000000015")).toBeOnTheScreen();
    expect(screen.getByText("oats, salt")).toBeOnTheScreen();
  });

  it("adds typed label text to the same lookup", async () => {
    await renderApp({ profile: MILK_PROFILE });
    await submitName(BARCODES.noIngredients);
    await typeLabel("정제수, 탈지분유");

    await pressButton("Look up");
    await pressButton("Back");
    await openTab("History");

    expect(screen.getByRole("button", { name: "Allergy 1" })).toHaveTextContent(/솔마루 양조간장/);
  });

  it("keeps the earlier text when the allergen statement is added", async () => {
    await renderApp({ profile: { presetIds: ["milk", "peanut"] } });
    await submitIngredients("sugar, peanut oil");
    await typeLabel("Contains milk.");

    await pressButton("Look up");

    expect(screen.getByRole("button", { name: "Allergy: Milk, Peanut" })).toBeOnTheScreen();
  });

  it("replaces the text that the user corrects", async () => {
    await renderApp();
    await submitIngredients("rice flour, melatonn");
    await pressButton("Correct the text");
    fireEvent.changeText(screen.getByDisplayValue("rice flour, melatonn"), "rice flour, melatonin");

    await pressButton("Look up");

    expect(getRegion("Import ban").getByText("melatonin")).toBeOnTheScreen();
    expect(screen.queryByText(/melatonn/)).toBeNull();
  });

  it("asks before discarding typed label text", async () => {
    await renderApp({ profile: MILK_PROFILE });
    await submitName(BARCODES.noIngredients);
    await typeLabel("정제수, 탈지분유");

    await pressButton("Back");

    expect(screen.getByText("Discard your text?")).toBeOnTheScreen();
  });
});

import { fireEvent, screen, within } from "@testing-library/react-native";

import { renderApp } from "./renderApp";
import { pressButton } from "./userActions";

const STATEMENTS = "Contains wheat.\nMade in a facility that also handles milk.";

async function readLabel(options) {
  const app = await renderApp(options);
  await pressButton("Read label");
  return app;
}

function readLabelText(text, options = {}) {
  const textRecognizer = { recognizeText: async () => text };
  return readLabel({ ...options, services: { textRecognizer } });
}

function getTextField() {
  return screen.getByLabelText("Recognised text");
}

function getChipTexts() {
  return screen
    .getAllByRole("button", { name: /^Correct / })
    .map((chip) => within(chip).getByText(/./).props.children);
}

async function saveIngredient(ingredient) {
  fireEvent.changeText(screen.getByLabelText("Ingredient"), ingredient);
  await pressButton("Save");
}

it("acceptance check 8: a label's text is editable, and Look up uses an edited chip", async () => {
  await readLabelText("wheat flour, pcanut oil", { profile: { presetIds: ["peanut"] } });
  expect(getTextField()).toHaveDisplayValue("wheat flour, pcanut oil");

  await pressButton("Correct pcanut oil");
  await saveIngredient("peanut oil");
  await pressButton("Look up");

  expect(await screen.findByText("wheat flour, peanut oil")).toBeOnTheScreen();
  expect(screen.getByText("In the ingredient list")).toBeOnTheScreen();
});

it("reads and matches a label offline", async () => {
  await readLabel({ devSettings: { network: "offline" }, profile: { presetIds: ["peanut"] } });

  await pressButton("Look up");

  expect(await screen.findByText("In the allergen statement")).toBeOnTheScreen();
});

describe("chips", () => {
  it("follow an edit of the text", async () => {
    await readLabelText("rice, salt");

    fireEvent.changeText(getTextField(), "간장(대두, 밀), 소금");

    expect(getChipTexts()).toEqual(["간장", "대두", "밀", "소금"]);
  });

  it("add an ingredient ahead of the statements", async () => {
    await readLabelText(`flour, salt.\n${STATEMENTS}`);

    await pressButton("Add an ingredient");
    await saveIngredient("egg");

    expect(getTextField()).toHaveDisplayValue(`flour, salt, egg.\n${STATEMENTS}`);
  });

  it("remove an ingredient and keep the statements", async () => {
    await readLabelText(`flour, salt.\n${STATEMENTS}`);

    await pressButton("Remove salt");

    expect(getTextField()).toHaveDisplayValue(`flour.\n${STATEMENTS}`);
  });

  it("keep a shared-facility statement precautionary after a correction", async () => {
    await readLabelText(`flour, sa1t.\n${STATEMENTS}`, { profile: { presetIds: ["milk"] } });

    await pressButton("Correct sa1t");
    await saveIngredient("salt");
    await pressButton("Look up");

    expect(await screen.findByText(/^In a .* shared-facility statement$/)).toBeOnTheScreen();
  });

  it("accept an ingredient of one syllable", async () => {
    await readLabelText("쌀, 소금");

    await pressButton("Add an ingredient");
    await saveIngredient("밀");

    expect(getChipTexts()).toEqual(["쌀", "소금", "밀"]);
  });

  it("reject a blank ingredient", async () => {
    await readLabelText("rice, salt");

    await pressButton("Correct rice");
    await saveIngredient(" ");

    expect(screen.getByRole("alert", { name: "Enter the ingredient’s name." })).toBeOnTheScreen();
  });

  it("restore a removed ingredient", async () => {
    await readLabelText("rice, peanut, salt");
    await pressButton("Remove peanut");

    await pressButton("Restore peanut");

    expect(getTextField()).toHaveDisplayValue("rice, peanut, salt");
  });

  it("offer no restore that would discard a later edit", async () => {
    await readLabelText("rice, peanut, salt");
    await pressButton("Remove peanut");

    fireEvent.changeText(getTextField(), "rice, salt, milk");

    expect(screen.queryByRole("button", { name: "Restore peanut" })).not.toBeOnTheScreen();
  });
});

describe("recognition states", () => {
  it("shows the photo and Retake while recognising", async () => {
    await readLabel({ devSettings: { textRecognition: "hang" } });

    expect(screen.getByText("Reading the label…")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Photo of the label" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retake" })).toBeOnTheScreen();
  });

  it.each([
    ["empty", "No readable text found"],
    ["error", "Could not read the photo"],
  ])("explains an %s result instead of offering Look up", async (textRecognition, message) => {
    await readLabel({ devSettings: { textRecognition } });

    expect(screen.getByRole("heading", { name: message })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Look up" })).not.toBeOnTheScreen();
  });

  it("treats punctuation alone as nothing readable", async () => {
    await readLabelText("| - .\n,");

    expect(screen.getByText("No readable text found")).toBeOnTheScreen();
  });

  it("looks up typed text after recognition fails", async () => {
    await readLabel({ devSettings: { textRecognition: "error" } });

    await pressButton("Type the ingredients");
    fireEvent.changeText(screen.getByLabelText("Ingredient text"), "rice, salt");
    await pressButton("Look up");

    expect(await screen.findByText("rice, salt")).toBeOnTheScreen();
  });

  it("keeps text over 2,000 characters whole, and refuses to look it up", async () => {
    const oversizedText = "partially hydrogenated vegetable oil, ".repeat(55);
    await readLabelText(oversizedText);

    await pressButton("Look up");

    expect(screen.getByRole("alert", { name: /over 2,000 characters/ })).toBeOnTheScreen();
    expect(getTextField()).toHaveProp("value", oversizedText);
  });
});

describe("leaving", () => {
  it("returns to Scan on Retake without a question when nothing was edited", async () => {
    await readLabel();

    await pressButton("Retake");

    expect(screen.getByRole("tab", { name: "Scan" })).toBeSelected();
  });

  it.each(["Retake", "Back"])("keeps edited text when %s is cancelled", async (buttonName) => {
    await readLabelText("rice, salt");
    fireEvent.changeText(getTextField(), "rice, milk");

    await pressButton(buttonName);
    await pressButton("Cancel");

    expect(getTextField()).toHaveDisplayValue("rice, milk");
  });

  it("returns to Scan when edited text is discarded", async () => {
    await readLabelText("rice, salt");
    await pressButton("Remove salt");

    await pressButton("Retake");
    await pressButton("Discard");

    expect(screen.getByRole("tab", { name: "Scan" })).toBeSelected();
  });

  it("goes back from Results to Scan, not to the review", async () => {
    await readLabel();
    await pressButton("Look up");
    await screen.findByRole("heading", { name: "Results" });

    await pressButton("Back");

    expect(screen.getByRole("tab", { name: "Scan" })).toBeSelected();
  });
});

import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "./renderApp";
import {
  BARCODES,
  DAY_MS,
  NO_MATCH,
  SOURCE_ERROR,
  getRegion,
  pressButton,
  skipTime,
  submitIngredients,
  submitName,
} from "./userActions";

const RECALL = "Recall/Sales suspension";
const PEANUT_PROFILE = { presetIds: ["peanut"] };

it("acceptance check 1: Home is unreachable until the disclaimer is accepted", async () => {
  await renderApp({ isFirstRun: true });
  expect(screen.getByText(/does not represent any public agency/)).toBeOnTheScreen();
  expect(screen.queryByRole("tab")).toBeNull();

  await pressButton("I understand");

  expect(screen.getByRole("tab", { name: "Scan" })).toBeSelected();
});

it("makes no request before the disclaimer is accepted", async () => {
  const app = await renderApp({ isFirstRun: true });

  expect(app.requests).toEqual([]);
});

it("acceptance check 3: a scanned recalled product shows the notice with its source and times", async () => {
  const app = await renderApp();
  await screen.findByRole("button", { name: "Read label" });

  await app.scanBarcode(BARCODES.recalledBar);

  expect(await screen.findByText("Looked up 9 Jan 2027, 14:32")).toBeOnTheScreen();
  expect(getRegion(RECALL).getByText("MFDS recall and sales-suspension notices")).toBeOnTheScreen();
  expect(getRegion(RECALL).getByText("Record 6 Jan 2027 · Fetched 9 Jan, 14:32")).toBeOnTheScreen();
});

it("acceptance check 4: typed peanut oil gives one Allergy card with the term peanut", async () => {
  await renderApp({ profile: PEANUT_PROFILE });

  await submitIngredients("wheat flour, peanut oil");

  expect(getRegion("Allergy").getAllByText("Matched")).toHaveLength(1);
  expect(getRegion("Allergy").getByText("peanut")).toBeOnTheScreen();
});

it("acceptance check 5: an empty profile asks to set up allergens", async () => {
  await renderApp();

  await submitName(BARCODES.recalledBar);

  expect(getRegion("Allergy").getByText("Set up your allergens")).toBeOnTheScreen();
  expect(getRegion("Allergy").queryByText(NO_MATCH)).toBeNull();
});

it("acceptance check 6: an offline name lookup uses the cached lists and says so", async () => {
  const app = await renderApp();
  await app.updateDevSettings({ network: "offline" });

  await submitName("Buckwheat Noodles");

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(getRegion(RECALL).getByText("Buckwheat Noodle")).toBeOnTheScreen();
  expect(getRegion(RECALL).getByText("Cached list from 9 Jan 2027")).toBeOnTheScreen();
  expect(screen.getByText("Partial")).toBeOnTheScreen();
});

it("acceptance check 7: a recall source that returns 500 fails only its own section", async () => {
  await renderApp({ devSettings: { recall: "serverError" }, profile: PEANUT_PROFILE });

  await submitName(BARCODES.recalledBar);

  expect(getRegion(RECALL).getByText(SOURCE_ERROR)).toBeOnTheScreen();
  expect(getRegion(RECALL).getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(getRegion("Import ban").getByText(NO_MATCH)).toBeOnTheScreen();
  expect(getRegion("Allergy").getByRole("heading", { name: "Peanut" })).toBeOnTheScreen();
  expect(getRegion("Hazard").getByText("maltitol")).toBeOnTheScreen();
  expect(screen.getByText("Partial")).toBeOnTheScreen();
});

describe("a failing source", () => {
  it("is the only one that Retry repeats", async () => {
    const app = await renderApp({ devSettings: { recall: "serverError" } });
    await submitName(BARCODES.recalledBar);
    await app.updateDevSettings({ recall: "records" });
    app.requests.length = 0;

    await pressButton("Retry", getRegion(RECALL));

    expect(app.requests).toEqual([expect.stringContaining("/I0490/")]);
    expect(screen.getByRole("button", { name: "Recall: Same barcode" })).toBeOnTheScreen();
  });

  it("does not delay a cached recall while it hangs", async () => {
    await renderApp({ devSettings: { productInfo: "hang", rawMaterial: "hang" } });

    await submitName(BARCODES.recalledBar);

    expect(getRegion(RECALL).getByText(/total aflatoxin/)).toBeOnTheScreen();
    expect(getRegion("Hazard").getByRole("progressbar")).toBeOnTheScreen();
  });

  it("shows the error after hanging for 10 seconds", async () => {
    const app = await renderApp({ devSettings: { productInfo: "hang" } });
    await submitName(BARCODES.recalledBar);

    await app.advanceTime(10_000);

    expect(await getRegion("Hazard").findByText(SOURCE_ERROR)).toBeOnTheScreen();
  });

  it("does not hide a recall that is in the stale cache", async () => {
    const app = await renderApp();
    await app.updateDevSettings({ recall: "serverError" });
    skipTime(2 * DAY_MS);

    await submitName(BARCODES.recalledBar);

    expect(getRegion(RECALL).getByText("Cached list from 9 Jan 2027")).toBeOnTheScreen();
    expect(getRegion(RECALL).getByText(SOURCE_ERROR)).toBeOnTheScreen();
  });

  it("fails the lookup offline when nothing is cached", async () => {
    await renderApp({ devSettings: { network: "offline" }, profile: PEANUT_PROFILE });

    await submitName(BARCODES.noSignals);

    expect(screen.getByText("Failed")).toBeOnTheScreen();
    expect(screen.queryByText(/No matching record/)).toBeNull();
  });
});

it("retries a list that answered from its cache once the phone is online", async () => {
  const app = await renderApp();
  await app.updateDevSettings({ network: "offline" });
  await submitName("고춧가루");
  await app.updateDevSettings({ network: "wifi" });

  await pressButton("Retry: MFDS recall and sales-suspension notices");

  expect(getRegion(RECALL).queryByText(/Cached list from/)).toBeNull();
});

it("completes an offline lookup with one tap once the phone is online", async () => {
  const app = await renderApp({ devSettings: { network: "offline" }, profile: PEANUT_PROFILE });
  await submitName(BARCODES.noSignals);
  await app.updateDevSettings({ network: "wifi" });

  await pressButton("Ask the missing sources again");

  expect(screen.getAllByText(NO_MATCH)).toHaveLength(4);
});

describe("the product picker", () => {
  it("checks the ingredients of the product that the user picks", async () => {
    await renderApp({ profile: { presetIds: ["walnut"] } });
    await submitName("nut crunch");

    await pressButton(/^Nut Crunch Granola/);

    expect(screen.getByRole("button", { name: /^Allergy: Walnut/ })).toBeOnTheScreen();
  });

  it("drops the recall of another product once the user picks theirs", async () => {
    await renderApp();
    await submitName("nut crunch");

    await pressButton(/^Nut Crunch Choco Ball/);

    expect(getRegion(RECALL).getByText(NO_MATCH)).toBeOnTheScreen();
  });

  it("selects nothing when Android's back button closes it", async () => {
    const app = await renderApp({ profile: PEANUT_PROFILE });
    await submitName("nut crunch");

    await app.pressHardwareBack();

    expect(getRegion("Allergy").getByText("No product chosen yet")).toBeOnTheScreen();
  });

  it("opens for a single inexact match", async () => {
    await renderApp();

    await submitName("Granola");

    expect(screen.getByText("Which one is yours?")).toBeOnTheScreen();
  });

  it("is skipped for a single exact match", async () => {
    await renderApp({ profile: { presetIds: ["buckwheat"] } });

    await submitName("들녘 메밀국수");

    expect(screen.getByRole("button", { name: "Allergy: Buckwheat" })).toBeOnTheScreen();
  });
});

describe("the Type tab", () => {
  it("explains a barcode with a wrong check digit", async () => {
    await renderApp();

    await submitName("8800000000016");

    expect(screen.getByRole("alert")).toHaveTextContent(/aren’t a valid barcode/);
  });

  it("keeps oversized text whole and explains the limit", async () => {
    await renderApp();

    await submitIngredients("a".repeat(2001));

    expect(screen.getByRole("alert")).toHaveTextContent(/over 2,000 characters/);
    expect(screen.getByText("2001 / 2000")).toBeOnTheScreen();
  });

  it("fills the field from a recent query", async () => {
    await renderApp();
    await submitName("고춧가루");
    await pressButton("Back");

    await pressButton("고춧가루, Product name");

    expect(screen.getByLabelText("Name or barcode number")).toHaveDisplayValue("고춧가루");
  });

  it("restores text that a recent query replaced", async () => {
    await renderApp();
    await submitName("고춧가루");
    await pressButton("Back");
    fireEvent.changeText(screen.getByLabelText("Name or barcode number"), "메밀");
    await pressButton("고춧가루, Product name");

    await pressButton("Undo");

    expect(screen.getByLabelText("Name or barcode number")).toHaveDisplayValue("메밀");
  });
});

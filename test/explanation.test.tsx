import { screen } from "@testing-library/react-native";

import { SOURCE_TIMEOUT_MS } from "@/constants/limits";
import { createProfileStore } from "@/db/userStores";
import { PRESET_ALLERGENS } from "@/matching/allergenTerms";

import {
  BYLINE,
  FOOTER,
  createMockExplainer,
  downloadAndExplain,
  finishGeneration,
  openExplanation,
  readStoredExplanation,
} from "./explanationSteps";
import { renderApp } from "./renderApp";
import { BARCODES, flushUpdates, openHistoryRow, pressButton, submitName } from "./userActions";

const MANY_ALLERGENS_BARCODE = "8800000000084";

const VERDICT_OUTPUT = JSON.stringify({
  recall: "A notice lists this barcode.",
  allergy: "Peanut and milk appear on the label.",
  hazard: "Maltitol is safe.",
});

async function explainWithMock(explainer = createMockExplainer()) {
  return { app: await downloadAndExplain({ services: { explainer } }), explainer };
}

async function reopenAfterRelaunch(app) {
  await app.relaunch();
  await openHistoryRow(/^Roasted Nut Crunch Bar/);
  await pressButton("Explain");
  await finishGeneration(app);
}

describe("a generated explanation", () => {
  it("has a heading only for each category with signals", async () => {
    await downloadAndExplain();

    const headings = screen.getAllByRole("heading").map(({ children }) => children.join(""));
    expect(headings).toEqual([
      "Explanation",
      "Roasted Nut Crunch Bar",
      "Recall/Sales suspension",
      "Allergy",
      "Hazard",
    ]);
  });

  it("is in Korean on a Korean phone", async () => {
    await downloadAndExplain({ language: "ko" });

    expect(screen.getByText(/땅콩 성분이 알레르기 표시에 적혀 있어요/)).toBeOnTheScreen();
  });

  it("is written without the ingredients that are not signals", async () => {
    const { explainer } = await explainWithMock();

    expect(JSON.stringify(explainer.generateText.mock.calls[0][0])).not.toMatch(/oats|sunflower/);
  });

  it("names a section that was not checked", async () => {
    await downloadAndExplain({ profile: { presetIds: [] } });

    expect(screen.getByLabelText("Allergy, Not checked")).toBeOnTheScreen();
  });

  it("says that it leaves out the signals beyond the model's context", async () => {
    const presetIds = PRESET_ALLERGENS.map(({ id }) => id);

    await downloadAndExplain({ barcode: MANY_ALLERGENS_BARCODE, profile: { presetIds } });

    expect(screen.getByText(/^Results has \d+ more signal/)).toBeOnTheScreen();
  });

  it("starts only after a pending source has settled", async () => {
    const { app, explainer } = await explainWithMock();
    await app.relaunch();
    await app.updateDevSettings({ productInfo: "hang" });
    explainer.generateText.mockClear();

    await app.scanBarcode(BARCODES.recalledBar);
    await flushUpdates();
    await pressButton("Explain");
    expect(
      screen.getByRole("progressbar", { name: /^Waiting for every source/ }),
    ).toBeOnTheScreen();
    expect(explainer.generateText).not.toHaveBeenCalled();

    await app.advanceTime(SOURCE_TIMEOUT_MS);
    expect(await screen.findByText(BYLINE)).toBeOnTheScreen();
  });

  it("is aborted when the user leaves the screen", async () => {
    const explainer = createMockExplainer();
    explainer.generateText.mockReturnValue(new Promise(() => {}));
    await explainWithMock(explainer);
    const [, signal] = explainer.runWithModel.mock.calls[0];
    expect(signal.aborted).toBe(false);

    await pressButton("Back");

    expect(signal.aborted).toBe(true);
  });
});

describe("a failure", () => {
  it("of the output check is followed by one more attempt", async () => {
    const explainer = createMockExplainer();
    explainer.generateText.mockResolvedValueOnce(VERDICT_OUTPUT);

    await explainWithMock(explainer);

    expect(screen.getByText(BYLINE)).toBeOnTheScreen();
    expect(screen.queryByText(/safe/)).toBeNull();
  });

  it("of both attempts shows and stores none of the text", async () => {
    const explainer = createMockExplainer();
    explainer.generateText.mockResolvedValue(VERDICT_OUTPUT);

    const { app } = await explainWithMock(explainer);

    expect(explainer.generateText).toHaveBeenCalledTimes(2);
    expect(screen.getByRole("heading", { name: "No explanation this time" })).toBeOnTheScreen();
    expect(await readStoredExplanation(app)).toBeUndefined();
  });

  it("of the runtime can be retried", async () => {
    const explainer = createMockExplainer();
    explainer.generateText.mockRejectedValueOnce(new Error("Context is full"));
    await explainWithMock(explainer);
    expect(screen.getByText("Could not write an explanation")).toBeOnTheScreen();

    await pressButton("Retry");

    expect(await screen.findByText(BYLINE)).toBeOnTheScreen();
  });

  it("to load the model leaves Results working", async () => {
    await downloadAndExplain({ devSettings: { model: "loadError" } });
    expect(screen.getByText("Could not start the model")).toBeOnTheScreen();

    await pressButton("Back to Results");

    expect(screen.getByRole("heading", { name: "Results" })).toBeOnTheScreen();
  });
});

describe("a stored explanation", () => {
  it("is shown after a relaunch without another generation", async () => {
    const { app, explainer } = await explainWithMock();

    await reopenAfterRelaunch(app);

    expect(screen.getByText(BYLINE)).toBeOnTheScreen();
    expect(explainer.generateText).toHaveBeenCalledTimes(1);
  });

  it("is discarded when the allergen profile changes its signals", async () => {
    const app = await downloadAndExplain();
    await createProfileStore(app.storage).updateRecord((profile) => ({
      ...profile,
      presetIds: ["wheat"],
    }));
    await app.updateDevSettings({ model: "loadError" });

    await reopenAfterRelaunch(app);

    expect(screen.queryByText(/Peanut appears in the allergen statement/)).toBeNull();
    expect(await readStoredExplanation(app)).toBeUndefined();
  });
});

describe("without signals", () => {
  it("says so and repeats the advice to verify, without a model", async () => {
    await openExplanation({ barcode: BARCODES.noSignals });

    expect(screen.getAllByText("No matching record at lookup time")).toHaveLength(4);
    expect(screen.getByText(/Confirm with official sources/)).toBeOnTheScreen();
    expect(screen.getByText(FOOTER)).toBeOnTheScreen();
  });

  it("claims nothing about sections that were not or only partly checked", async () => {
    await openExplanation({ barcode: BARCODES.unknownImport });

    expect(screen.queryByText(/No matching record/)).toBeNull();
    expect(screen.getByLabelText("Recall/Sales suspension, Partly checked")).toBeOnTheScreen();
    expect(screen.getByLabelText("Allergy, Not checked")).toBeOnTheScreen();
  });

  it("claims nothing about a section that used a cached list", async () => {
    const app = await renderApp();
    await app.updateDevSettings({ network: "offline" });
    await submitName("아침 현미 누룽지");

    await pressButton("Explain");

    expect(screen.queryByText(/No matching record/)).toBeNull();
    expect(
      screen.getByLabelText("Recall/Sales suspension, Cached list from 9 Jan 2027"),
    ).toBeOnTheScreen();
  });
});

import { PRESET_ALLERGEN_IDS } from "@/types/allergens";

import type { Scenario } from "../scenario";
import {
  PROFILE,
  SUPPLEMENT_TEXT,
  backdateData,
  enterQuery,
  getSampleProduct,
  lookUpProduct,
  lookUpQuery,
  setNetwork,
  submitQuery,
  waitForSources,
} from "../steps";

/** Looks up a sample product's barcode, and captures the first screenful and the full length. */
function createProductScenario(
  name: string,
  productId: string,
  overrides?: Partial<Scenario>,
): Scenario {
  return {
    name,
    profile: PROFILE,
    ...overrides,
    async runSteps(app) {
      await lookUpProduct(app, productId);
      await app.captureScreen();
      await app.captureFullLength();
    },
  };
}

export const RESULTS_SCENARIOS: Scenario[] = [
  createProductScenario("results-signals", "roastedNutCrunchBar", { isMain: true }),
  createProductScenario("results-no-signals", "brownRiceCrisps"),
  createProductScenario("results-undeclared-allergen", "riceCookies"),
  createProductScenario("results-partly-checked", "fishCake"),
  createProductScenario("results-in-store-code", "storeKimbap"),
  createProductScenario("results-unknown-barcode", "melatoninSoftgels", { isMain: true }),
  createProductScenario("results-empty-profile", "konjacJelly", { profile: undefined }),
  createProductScenario("results-long-name", "longNamePorridge", {
    isMain: true,
    profile: { presetIds: [...PRESET_ALLERGEN_IDS] },
  }),
  createProductScenario("results-partial", "roastedNutCrunchBar", {
    devSettings: { recall: "serverError" },
  }),
  createProductScenario("results-failed", "roastedNutCrunchBar", {
    devSettings: { network: "offline" },
  }),
  {
    name: "results-slow-sources",
    profile: PROFILE,
    devSettings: { productInfo: "hang", rawMaterial: "hang" },
    async runSteps(app) {
      await enterQuery(app, "name", getSampleProduct("roastedNutCrunchBar").barcode);
      await submitQuery(app);
      await app.waitForText(app.t("results.recall.compareLot"));
      await app.captureScreen("pending");
      await app.captureFullLength("pending-full");
      await waitForSources(app);
      await app.captureFullLength("timeout-full");
    },
  },
  {
    name: "results-offline",
    isMain: true,
    profile: PROFILE,
    async runSteps(app) {
      // The first lookup fills the cached lists.
      await lookUpProduct(app, "brownRiceCrisps");
      await setNetwork(app, "offline");
      await backdateData(app);
      await lookUpQuery(app, "name", "Buckwheat Noodles");
      await app.captureScreen();
      await app.captureFullLength();
    },
  },
  {
    name: "results-ingredient-text",
    isMain: true,
    profile: {
      presetIds: ["soybean"],
      customTerms: [{ id: "mango", label: "망고", synonyms: [] }],
    },
    async runSteps(app) {
      await lookUpQuery(app, "ingredient", SUPPLEMENT_TEXT);
      await app.captureScreen();
      await app.captureFullLength();
      await app.pressControl(app.t("results.gap.noNameOrBarcode.action"));
      await app.waitForText(app.t("results.nameSheet.description"));
      await app.captureScreen("add-name");
    },
  },
  {
    name: "results-other-language",
    profile: PROFILE,
    async runSteps(app) {
      await lookUpQuery(app, "ingredient", "Пшеничная мука, сахар, арахис, соль");
      await app.captureFullLength();
    },
  },
  {
    name: "results-picker",
    isMain: true,
    profile: PROFILE,
    async runSteps(app) {
      await lookUpQuery(app, "name", "nut crunch");
      await app.waitForText(app.t("results.picker.title"));
      await app.captureScreen();
      await app.pressText(getSampleProduct("nutCrunchChocoBall").name);
      await app.waitForText(app.t("results.changeProduct"));
      await app.captureScreen("selected");
    },
  },
  {
    name: "results-region-filter",
    settings: { regionFilterOn: true },
    async runSteps(app) {
      await lookUpQuery(app, "name", "고춧가루");
      await app.waitForText(app.t("results.recall.inProvince"));
      await app.captureFullLength();
    },
  },
  {
    name: "results-interstitial",
    settings: { lookupsSinceAd: 4 },
    async runSteps(app) {
      await lookUpProduct(app, "brownRiceCrisps");
      await app.waitForText(app.t("results.closeAd"));
      await app.captureScreen();
    },
  },
];

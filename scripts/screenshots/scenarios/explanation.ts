import type { GenerationFailure } from "@/explanation/generateExplanation";
import type { ModelState } from "@/types/explanation";

import type { DevSettings } from "../../../dev/devSettings";
import type { AppDriver } from "../AppDriver";
import type { Scenario } from "../scenario";
import {
  PROFILE,
  SUPPLEMENT_TEXT,
  enterQuery,
  getSampleProduct,
  goBack,
  lookUpProduct,
  lookUpQuery,
  openSettingsRow,
  setNetwork,
  submitQuery,
} from "../steps";

async function captureModelState(app: AppDriver, state: ModelState): Promise<void> {
  const title = app.t(`explanation.model.${state}.title`);
  await app.findElement(app.page.getByText(title, { exact: true }));
  await app.captureScreen(state);
}

async function openExplanation(app: AppDriver, productId: string): Promise<void> {
  await lookUpProduct(app, productId);
  await app.pressControl(app.t("results.explain"));
}

/** From a screen that is two levels above Home. */
async function returnHome(app: AppDriver): Promise<void> {
  await goBack(app);
  await goBack(app);
}

async function captureStateAfterRelaunch(app: AppDriver, state: ModelState): Promise<void> {
  await app.page.reload();
  await openSettingsRow(app, app.t("settings.aiModel"));
  await captureModelState(app, state);
}

function createDownloadFailureScenario(model: DevSettings["model"], state: ModelState): Scenario {
  return {
    name: `model-${model}`,
    devSettings: { model },
    async runSteps(app) {
      await openSettingsRow(app, app.t("settings.aiModel"));
      await app.pressControl(app.t("explanation.download"));
      await captureModelState(app, state);
    },
  };
}

function createGenerationFailureScenario(
  model: DevSettings["model"],
  failure: GenerationFailure,
): Scenario {
  return {
    name: `explanation-${failure}`,
    devSettings: { model },
    async runSteps(app) {
      await openExplanation(app, "roastedNutCrunchBar");
      await app.pressControl(app.t("explanation.download"));
      await app.waitForText(app.t(`explanation.failure.${failure}.title`));
      await app.captureScreen();
    },
  };
}

export const EXPLANATION_SCENARIOS: Scenario[] = [
  {
    name: "explanation",
    isMain: true,
    profile: PROFILE,
    async runSteps(app) {
      await openExplanation(app, "roastedNutCrunchBar");
      await captureModelState(app, "absent");
      await app.pressControl(app.t("explanation.download"));
      await app.findElement(app.page.getByText(/^6\d%$/));
      await captureModelState(app, "downloading");
      await captureModelState(app, "verifying");
      await app.waitForText(app.t("explanation.generating"));
      await app.captureScreen("generating");
      await app.waitForText(app.t("explanation.accuracyNote"));
      await app.captureFullLength();
    },
  },
  {
    name: "explanation-with-model",
    profile: PROFILE,
    async runSteps(app) {
      await lookUpQuery(app, "ingredient", SUPPLEMENT_TEXT);
      await app.pressControl(app.t("results.explain"));
      await app.pressControl(app.t("explanation.download"));
      await app.waitForText(app.t("explanation.accuracyNote"));
      await app.captureScreen("not-fully-checked");
      await returnHome(app);
      await openExplanation(app, "brownRiceCrisps");
      await app.waitForText(app.t("explanation.noSignals.subtitle"));
      await app.captureScreen("no-signals");
    },
  },
  createGenerationFailureScenario("loadError", "loadFailed"),
  createGenerationFailureScenario("generationError", "generationFailed"),
  createGenerationFailureScenario("verdict", "outputRejected"),
  {
    name: "explanation-slow-sources",
    profile: PROFILE,
    devSettings: { productInfo: "hang" },
    async runSteps(app) {
      await openSettingsRow(app, app.t("settings.aiModel"));
      await app.pressControl(app.t("explanation.download"));
      await app.waitForText(app.t("explanation.deleteModel.action"));
      await returnHome(app);
      await enterQuery(app, "name", getSampleProduct("roastedNutCrunchBar").barcode);
      await submitQuery(app);
      await app.pressControl(app.t("results.explain"));
      await app.waitForText(app.t("explanation.waitingForSources"));
      await app.captureScreen();
    },
  },
  {
    name: "model",
    devSettings: { network: "mobile" },
    async runSteps(app) {
      await openSettingsRow(app, app.t("settings.aiModel"));
      await app.pressControl(app.t("explanation.download"));
      await captureModelState(app, "waitingForWifi");
      await setNetwork(app, "offline");
      await app.pressControl(app.t("explanation.wifiOnly.title"), "switch");
      await captureModelState(app, "waitingForNetwork");
      await setNetwork(app, "wifi");
      await captureModelState(app, "ready");
      await app.pressControl(app.t("explanation.deleteModel.action"));
      await app.waitForText(app.t("explanation.deleteModel.title"));
      await app.captureScreen("delete");
    },
  },
  createDownloadFailureScenario("corrupt", "corrupt"),
  createDownloadFailureScenario("noSpace", "notEnoughStorage"),
  createDownloadFailureScenario("downloadError", "interrupted"),
  {
    name: "model-at-launch",
    async runSteps(app) {
      await openSettingsRow(app, app.t("settings.aiModel"));
      await app.pressControl(app.t("explanation.download"));
      await app.waitForText(app.t("explanation.deleteModel.action"));
      await app.page.evaluate(() => localStorage.removeItem("dev/modelFiles/model"));
      await captureStateAfterRelaunch(app, "missing");
      await app.page.evaluate((key) => {
        localStorage.setItem(key, String(localStorage.getItem(key)).replace("stand-in", "earlier"));
      }, "salpim/aiModel");
      await captureStateAfterRelaunch(app, "outdated");
    },
  },
  {
    name: "model-no-url",
    devSettings: { model: "notConfigured" },
    async runSteps(app) {
      await openSettingsRow(app, app.t("settings.aiModel"));
      await captureModelState(app, "notConfigured");
    },
  },
];

import type { ParseKeys } from "i18next";

import type { DevSettings } from "../../../dev/devSettings";
import type { Scenario } from "../scenario";
import { PROFILE, SUPPLEMENT_TEXT, goBack, lookUpProduct } from "../steps";

function createRecognitionScenario(
  name: string,
  textRecognition: DevSettings["textRecognition"],
  expectedMessageKey: ParseKeys,
): Scenario {
  return {
    name,
    devSettings: { textRecognition },
    async runSteps(app) {
      await app.pressControl(app.t("common.readLabel"));
      await app.waitForText(app.t(expectedMessageKey));
      await app.captureScreen();
    },
  };
}

export const LABEL_SCENARIOS: Scenario[] = [
  {
    name: "ocr-review",
    isMain: true,
    async runSteps(app) {
      const ingredient = "cocoa";
      await app.pressControl(app.t("common.readLabel"));
      await app.waitForText(app.t("scan.review.recognizedText"));
      await app.captureScreen();
      await app.captureFullLength();
      await app.pressControl(app.t("scan.chips.addTitle"));
      await app.pressControl(app.t("common.save"));
      await app.waitForText(app.t("scan.chips.emptyError"));
      await app.captureScreen("add-chip");
      await app.fillField(ingredient);
      await app.pressControl(app.t("common.save"));
      await app.pressControl(app.t("scan.chips.edit", { ingredient }));
      await app.waitForText(app.t("scan.chips.editTitle"));
      await app.captureScreen("edit-chip");
      await app.pressControl(app.t("common.cancel"));
      await app.pressControl(app.t("scan.chips.remove", { ingredient }));
      await app.captureFullLength("removed-chip");
      await app.pressControl(app.t("scan.review.photo"));
      await app.captureScreen("whole-photo");
    },
  },
  createRecognitionScenario("ocr-review-loading", "hang", "scan.review.recognizing"),
  createRecognitionScenario("ocr-review-no-text", "empty", "scan.review.unreadable.title"),
  createRecognitionScenario("ocr-review-failed", "error", "scan.review.failed.title"),
  createRecognitionScenario("ocr-review-too-long", "oversized", "common.queryError.tooLong"),
  {
    name: "label-capture",
    profile: PROFILE,
    async runSteps(app) {
      await lookUpProduct(app, "melatoninSoftgels");
      await app.pressControl(app.t("results.gap.noIngredientText.action"));
      await app.waitForText(app.t("scan.hint.label"));
      await app.captureScreen();
    },
  },
  {
    name: "label-entry",
    profile: PROFILE,
    devSettings: { cameraPermission: "denied" },
    async runSteps(app) {
      await lookUpProduct(app, "melatoninSoftgels");
      await app.pressControl(app.t("results.gap.noIngredientText.action"));
      await app.waitForText(app.t("scan.cameraOff.ingredients"));
      await app.captureScreen("camera-denied");
      await app.pressControl(app.t("scan.typeIngredients"));
      await app.fillField(SUPPLEMENT_TEXT);
      await app.captureScreen();
      await goBack(app);
      await app.waitForText(app.t("common.discard.title"));
      await app.captureScreen("discard");
    },
  },
];

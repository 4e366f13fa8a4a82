import { MAX_QUERY_LENGTH } from "@/constants/limits";

import type { Scenario } from "../scenario";
import {
  PROFILE,
  SUPPLEMENT_TEXT,
  enterQuery,
  getSampleProduct,
  goBack,
  lookUpQuery,
  openTab,
} from "../steps";

export const HOME_SCENARIOS: Scenario[] = [
  {
    name: "first-run",
    isMain: true,
    isFirstRun: true,
    async runSteps(app) {
      await app.waitForText(app.t("home.firstRun.accept"));
      await app.captureScreen();
    },
  },
  {
    name: "scan",
    isMain: true,
    async runSteps(app) {
      await app.waitForText(app.t("scan.hint.barcode"));
      await app.captureScreen("barcode");
      await app.pressControl(app.t("scan.mode.label"), "radio");
      await app.captureScreen("label");
    },
  },
  {
    name: "scan-unreadable",
    isMain: true,
    devSettings: { camera: "misread" },
    async runSteps(app) {
      await app.pressControl(`Scan ${getSampleProduct("roastedNutCrunchBar").name}`);
      await app.waitForText(app.t("scan.barcodeUnreadable"));
      await app.captureScreen();
    },
  },
  {
    name: "scan-denied",
    isMain: true,
    devSettings: { cameraPermission: "denied" },
    async runSteps(app) {
      await app.waitForText(app.t("scan.cameraOff.product"));
      await app.captureScreen();
    },
  },
  {
    name: "scan-offline",
    isMain: true,
    devSettings: { network: "offline" },
    async runSteps(app) {
      await app.waitForText(app.t("common.readLabel"));
      await app.captureScreen();
    },
  },
  {
    name: "scan-camera-failed",
    devSettings: { camera: "mountError" },
    async runSteps(app) {
      await app.waitForText(app.t("scan.cameraFailed.title"));
      await app.captureScreen();
    },
  },
  {
    name: "scan-capture-failed",
    devSettings: { camera: "captureError", ads: "noFill" },
    async runSteps(app) {
      await app.pressControl(app.t("common.readLabel"));
      await app.waitForText(app.t("scan.captureFailed"));
      await app.captureScreen();
    },
  },
  {
    name: "type",
    isMain: true,
    async runSteps(app) {
      await openTab(app, "Type");
      await app.captureScreen("empty");
      await app.fillField("8800000000016");
      await app.pressControl(app.t("common.lookUp"));
      await app.waitForText(app.t("common.queryError.invalidBarcode"));
      await app.captureScreen("invalid-barcode");
      await enterQuery(app, "ingredient", "".padEnd(MAX_QUERY_LENGTH + 9, `${SUPPLEMENT_TEXT}, `));
      await app.waitForText(app.t("common.queryError.tooLong"));
      await app.captureScreen("too-long");
    },
  },
  {
    name: "type-recent",
    profile: PROFILE,
    async runSteps(app) {
      await lookUpQuery(app, "name", "들녘 메밀국수");
      await goBack(app);
      await lookUpQuery(app, "ingredient", "wheat flour, peanut oil");
      await goBack(app);
      await app.fillField(SUPPLEMENT_TEXT);
      await app.captureScreen();
    },
  },
];

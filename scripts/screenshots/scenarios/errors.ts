import { STORAGE_KEY_PREFIX } from "@/db/storageFormat";

import type { Scenario } from "../scenario";
import { openTab } from "../steps";

/** Returns a script after which `methodName` of localStorage throws for the app's keys. */
function createStorageFault(methodName: "getItem" | "setItem"): string {
  return `{
    const original = Storage.prototype.${methodName};
    Storage.prototype.${methodName} = function (key, ...args) {
      if (key.startsWith("${STORAGE_KEY_PREFIX}")) throw new Error("Injected storage fault");
      return original.call(this, key, ...args);
    };
  }`;
}

/** The Type tab normalises its query while it renders. */
const RENDER_FAULT = `String.prototype.normalize = () => { throw new Error("Injected render fault"); };`;

export const ERROR_SCENARIOS: Scenario[] = [
  {
    name: "error-storage-read",
    async runSteps(app) {
      await app.page.addInitScript(createStorageFault("getItem"));
      await app.page.reload();
      await app.waitForText(app.t("common.readFailed.title"));
      await app.captureScreen();
    },
  },
  {
    name: "error-storage-write",
    isFirstRun: true,
    async runSteps(app) {
      await app.page.addScriptTag({ content: createStorageFault("setItem") });
      await app.pressControl(app.t("home.firstRun.accept"));
      await app.waitForText(app.t("common.saveFailed"));
      await app.captureScreen();
    },
  },
  {
    name: "error-render",
    expectedError: "Injected render fault",
    async runSteps(app) {
      await app.page.addScriptTag({ content: RENDER_FAULT });
      await openTab(app, "Type");
      await app.waitForText(app.t("common.renderFailed.title"));
      await app.captureScreen();
    },
  },
];

import type { Scenario } from "../scenario";
import { PROFILE, goBack, openSettingsRow } from "../steps";

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: "settings",
    isMain: true,
    profile: PROFILE,
    devSettings: { locationPermission: "denied" },
    async runSteps(app) {
      await openSettingsRow(app, app.t("settings.disclaimer"));
      await app.waitForText(app.t("home.disclaimer.independent.body"));
      await app.captureScreen("disclaimer");
      await goBack(app);
      await app.pressText(app.t("settings.resetAdId.title"));
      await app.waitForText(app.t("settings.resetAdId.description"));
      await app.captureScreen("reset-ad-id");
      await app.pressControl(app.t("common.cancel"));
      await app.pressText(app.t("settings.deleteAll.title"));
      await app.waitForText(app.t("settings.deleteAll.description"));
      await app.captureScreen("delete-all");
      await app.pressControl(app.t("common.cancel"));
      await app.pressText(app.t("settings.sources.title"));
      await app.waitForText(app.t("settings.sources.introduction"));
      await app.captureFullLength("data-sources");
      await goBack(app);
      await app.captureFullLength();
      await app.pressControl(app.t("settings.regionFilter.title"), "switch");
      await app.waitForText(app.t("common.locationDenied"));
      await app.captureScreen("location-denied");
    },
  },
  {
    name: "allergen-profile",
    isMain: true,
    profile: {
      ...PROFILE,
      customTerms: [{ id: "kiwi", label: "Kiwi", synonyms: ["키위", "참다래"] }],
    },
    async runSteps(app) {
      await openSettingsRow(app, app.t("settings.profile.title"));
      await app.waitForText(app.t("settings.profile.introduction"));
      await app.captureScreen();
      await app.captureFullLength();
      await app.pressControl(app.t("settings.profile.add"));
      await app.pressControl(app.t("common.save"));
      await app.waitForText(app.t("settings.profile.error.blankLabel"));
      await app.captureScreen("add-term");
      await app.pressControl(app.t("common.cancel"));
      await app.pressText("Kiwi");
      await app.waitForText(app.t("settings.profile.edit"));
      await app.captureScreen("edit-term");
    },
  },
];

import type { AppDriver } from "../AppDriver";
import type { Scenario } from "../scenario";
import {
  PROFILE,
  SUPPLEMENT_TEXT,
  backdateData,
  getSampleProduct,
  goBack,
  lookUpProduct,
  lookUpQuery,
  openTab,
} from "../steps";

async function swipeRowLeft(app: AppDriver, title: string): Promise<void> {
  const row = await app.findElement(app.page.getByRole("button", { name: title }));
  const box = await row.boundingBox();
  if (!box) throw new Error(`The row with title=${title} has no bounding box`);
  const centerY = box.y + box.height / 2;
  await app.page.mouse.move(box.x + box.width * 0.8, centerY);
  await app.page.mouse.down();
  await app.page.mouse.move(0, centerY, { steps: 8 });
  await app.page.mouse.up();
}

export const HISTORY_SCENARIOS: Scenario[] = [
  {
    name: "history-empty",
    isMain: true,
    async runSteps(app) {
      await openTab(app, "History");
      await app.waitForText(app.t("history.empty.all"));
      await app.captureScreen();
    },
  },
  {
    name: "history",
    isMain: true,
    profile: PROFILE,
    async runSteps(app) {
      await lookUpProduct(app, "buckwheatNoodles");
      await app.pressControl(app.t("results.save"));
      await backdateData(app);
      await lookUpQuery(app, "ingredient", SUPPLEMENT_TEXT);
      await goBack(app);
      await lookUpProduct(app, "roastedNutCrunchBar");
      await goBack(app);
      await openTab(app, "History");
      await app.waitForText(app.t("common.outdated"));
      await app.captureScreen();
      await app.pressControl(app.t("history.menu"));
      await app.waitForText(app.t("history.clearAll"));
      await app.captureScreen("menu");
      await app.pressControl(app.t("history.clearAll"));
      await app.waitForText(app.t("history.clear.title"));
      await app.captureScreen("clear-all");
      await app.pressControl(app.t("common.cancel"));
      await app.pressText(app.t("common.outdated"));
      await app.waitForText(app.t("results.checklist"));
      await app.captureScreen("outdated-result");
    },
  },
  {
    name: "history-one-lookup",
    profile: PROFILE,
    async runSteps(app) {
      await lookUpProduct(app, "longNamePorridge");
      await goBack(app);
      await openTab(app, "History");
      await app.pressControl(app.t("history.filter.saved"), "radio");
      await app.waitForText(app.t("history.empty.saved"));
      await app.captureScreen("none-saved");
      await app.pressControl(app.t("history.showAll"));
      await swipeRowLeft(app, getSampleProduct("longNamePorridge").name);
      await app.captureScreen("swiped");
      await app.pressText(app.t("common.delete"));
      await app.waitForText(app.t("history.deleted"));
      await app.captureScreen("deleted");
    },
  },
];

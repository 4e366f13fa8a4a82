import path from "node:path";
import type { Browser, Page } from "playwright-core";

import { createMemoryStorage } from "../../dev/services/memoryStorage";
import { seedUserData } from "../../dev/services/seedUserData";
import { writeDevSettings } from "../../dev/storedDevSettings";
import { AppDriver } from "./AppDriver";
import type { Scenario } from "./scenario";
import type { Variant } from "./variants";

/** Every request is answered from `siteDirectory`, so this origin is never contacted. */
const ORIGIN = "https://salpim.example";
const START_TIME = "2027-01-09T14:32:00+09:00";

interface ScenarioJob {
  browser: Browser;
  /** The web export of the dev entry. */
  siteDirectory: string;
  variant: Variant;
  scenario: Scenario;
  /** The path of an image, without its suffix and extension. */
  outputPrefix: string;
}

/** Runs a scenario in its own browser context, and returns the problems found. */
export async function runScenario(job: ScenarioJob): Promise<string[]> {
  const { scenario, variant, outputPrefix } = job;
  const page = await createPage(job);
  const app = new AppDriver(page, variant.language, outputPrefix);
  page.on("pageerror", (error) => app.problems.add(`Uncaught error: ${error.message}`));
  page.on("console", (message) => {
    const isExpected = scenario.expectedError && message.text().includes(scenario.expectedError);
    if (message.type() === "error" && !isExpected) {
      app.problems.add(`Console error: ${message.text()}`);
    }
  });

  try {
    await page.goto(`${ORIGIN}/index.html`);
    await scenario.runSteps(app);
  } catch (error) {
    app.problems.add(String(error));
    await page.screenshot({ path: `${outputPrefix}-FAILED.png` });
  }
  await page.close();
  return [...app.problems];
}

async function createPage({
  browser,
  siteDirectory,
  variant,
  scenario,
}: ScenarioJob): Promise<Page> {
  const page = await browser.newPage({
    viewport: variant.viewport,
    deviceScaleFactor: 2,
    locale: variant.language,
    timezoneId: "Asia/Seoul",
    colorScheme: variant.colorScheme,
    reducedMotion: "reduce",
    storageState: {
      cookies: [],
      origins: [{ origin: ORIGIN, localStorage: await createStorageEntries(scenario) }],
    },
  });
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: variant.insets });
  await page.route("**", (route) => {
    const { origin, pathname } = new URL(route.request().url());
    return origin === ORIGIN
      ? route.fulfill({ path: path.join(siteDirectory, decodeURIComponent(pathname)) })
      : route.abort();
  });
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(START_TIME);
  return page;
}

async function createStorageEntries(
  scenario: Scenario,
): Promise<{ name: string; value: string }[]> {
  const storage = createMemoryStorage();
  await seedUserData(storage, scenario);
  await writeDevSettings(storage, scenario.devSettings ?? {});
  const entries = await storage.multiGet(await storage.getAllKeys());
  return entries.map(([name, value]) => ({ name, value: value ?? "" }));
}

// Usage: npm run screenshots [filter]. The filter is part of "<variant>/<scenario>".
import { existsSync, rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import pLimit from "p-limit";
import { chromium } from "playwright-core";

import { PROJECT_ROOT, createTemporaryDirectory, runExpo } from "../expoCli";
import { runScenario } from "./runScenario";
import { SCENARIOS } from "./scenarios";
import { VARIANTS } from "./variants";

const DEV_PROJECT_ROOT = path.join(PROJECT_ROOT, "dev");
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, "screenshots");
const CONCURRENCY = Math.min(availableParallelism(), 4);

function findChromium(): string {
  const searchDirectories = String(process.env.PATH).split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ||
    searchDirectories.map((directory) => path.join(directory, "chromium")).find(existsSync);
  if (!executablePath) throw new Error("chromium is not on PATH, and CHROMIUM_PATH is not set");
  return executablePath;
}

async function captureScreenshots(filter = ""): Promise<void> {
  const jobs = VARIANTS.flatMap((variant) =>
    SCENARIOS.filter((scenario) => scenario.isMain || !variant.isMainOnly).map((scenario) => ({
      name: `${variant.name}/${scenario.name}`,
      variant,
      scenario,
    })),
  ).filter((job) => job.name.includes(filter));
  if (jobs.length === 0) throw new Error(`No scenario matches filter=${filter}`);

  const executablePath = findChromium();
  const siteDirectory = createTemporaryDirectory();
  runExpo(["export", "--platform", "web", "--output-dir", siteDirectory], DEV_PROJECT_ROOT);
  if (filter === "") rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

  const browser = await chromium.launch({ executablePath });
  const results = await pLimit(CONCURRENCY).map(jobs, async ({ name, variant, scenario }) => {
    const outputPrefix = path.join(OUTPUT_DIRECTORY, name);
    const problems = await runScenario({ browser, siteDirectory, variant, scenario, outputPrefix });
    console.log([`${problems.length === 0 ? "ok  " : "FAIL"} ${name}`, ...problems].join("\n  "));
    return problems;
  });
  await browser.close();

  const failureCount = results.filter((problems) => problems.length > 0).length;
  console.log(`${failureCount} of ${jobs.length} scenarios failed. Images: ${OUTPUT_DIRECTORY}`);
  if (failureCount > 0) process.exitCode = 1;
}

void captureScreenshots(process.argv[2]);

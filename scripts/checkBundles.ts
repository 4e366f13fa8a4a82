// Exports the iOS and Android release bundles, and checks the modules that they contain.
import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";

import { createTemporaryDirectory, runExpo } from "./expoCli";

const PLATFORMS = ["ios", "android"];
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|scripts)\//;

function readBundledModules(bundleDirectory: string): string[] {
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith(".map"));
  assert(fileName, `${bundleDirectory} has no source map`);
  return JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")).sources;
}

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";
const outputDirectory = createTemporaryDirectory();
runExpo([
  "export",
  "--source-maps",
  "--output-dir",
  outputDirectory,
  ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
]);

for (const platform of PLATFORMS) {
  const modules = readBundledModules(path.join(outputDirectory, "_expo/static/js", platform));
  assert(
    modules.includes("/src/device/createDeviceServices.ts"),
    `The ${platform} bundle lacks the device services`,
  );
  const developmentModules = modules.filter((name) => DEVELOPMENT_MODULE_PATTERN.test(name));
  assert(
    developmentModules.length === 0,
    `The ${platform} bundle contains ${developmentModules.join(", ")}`,
  );
  console.log(`${platform}: ${modules.length} modules, none from dev/, test/ or scripts/`);
}

// Generates the native projects in a temporary copy of the project, and checks their settings.
import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { dependencies } from "../package.json";
import { PROJECT_ROOT, createTemporaryDirectory, runExpo } from "./expoCli";

const PREBUILD_INPUTS = ["app.config.js", "app.json", "package.json", "assets", "plugins", "src"];

/** Android grants these at installation, without a prompt. */
const INSTALL_TIME_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "INTERNET",
  "VIBRATE",
  "WAKE_LOCK",
];

const projectCopy = createTemporaryDirectory();
for (const name of PREBUILD_INPUTS) {
  cpSync(path.join(PROJECT_ROOT, name), path.join(projectCopy, name), { recursive: true });
}
symlinkSync(path.join(PROJECT_ROOT, "node_modules"), path.join(projectCopy, "node_modules"));
runExpo(["prebuild", "--no-install"], projectCopy);

const manifest = readProjectFile("android/app/src/main/AndroidManifest.xml");
const infoPlist = readProjectFile("ios/Salpim/Info.plist");

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectCopy, filePath), "utf8");
}

/** Returns the distinct values of the first capture group of `pattern`, sorted. */
function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map(([, capture = ""]) => capture))].sort();
}

/** Gradle merges these into the app's manifest. */
function readLibraryManifests(): string[] {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((filePath) => existsSync(path.join(projectCopy, filePath)))
    .map(readProjectFile);
}

test("Android prompts only for the camera and the coarse location", () => {
  const allManifests = [manifest, ...readLibraryManifests()].join("\n");
  const declared = findCaptures(allManifests, /<uses-permission[^>]*name="[\w.]+\.(\w+)"/g);
  const removed = findCaptures(manifest, /\.(\w+)"[^>]*tools:node="remove"/g);
  const excluded = [...removed, ...INSTALL_TIME_PERMISSIONS];

  assert.deepEqual(
    declared.filter((permission) => !excluded.includes(permission)),
    ["ACCESS_COARSE_LOCATION", "CAMERA"],
  );
});

test("iOS prompts only for the camera and the location while in use", () => {
  // A build phase of expo-dev-client removes LocalNetwork from every build but Debug.
  assert.deepEqual(findCaptures(infoPlist, /<key>NS(\w+)UsageDescription</g), [
    "Camera",
    "LocalNetwork",
    "LocationWhenInUse",
  ]);
});

test("iOS requests a reduced location accuracy", () => {
  assert.match(infoPlist, /NSLocationDefaultAccuracyReduced<\/key>\s*<true/);
});

test("app data is excluded from backups", () => {
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(
    readProjectFile("android/app/src/main/res/xml/data_extraction_rules.xml"),
    /exclude/,
  );
  assert.match(infoPlist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
});

test("cleartext traffic is disabled", () => {
  assert.match(manifest, /android:usesCleartextTraffic="false"/);
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false/);
});

test("the app name and the permission texts have Korean translations", () => {
  const iosStrings = readProjectFile("ios/Salpim/Supporting/ko.lproj/InfoPlist.strings");

  assert.match(readProjectFile("android/app/src/main/res/values-b+ko/strings.xml"), /살핌/);
  assert.deepEqual(findCaptures(iosStrings, /(\w+) = "[가-힣]/g), [
    "CFBundleDisplayName",
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
  ]);
});

test("AsyncStorage may grow to 256 MB on Android", () => {
  assert.match(readProjectFile("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=256$/m);
});

test("a minified Android build keeps llama.rn", () => {
  assert.match(readProjectFile("android/app/proguard-rules.pro"), /-keep class com\.rnllama\./);
});

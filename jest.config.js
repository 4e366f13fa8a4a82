const iosPreset = require("jest-expo/ios/jest-preset");

const ESM_ONLY_PACKAGES = [
  "p-limit",
  "yocto-queue",
  "htmlparser2",
  "entities",
  "domelementtype",
  "domhandler",
  "domutils",
  "dom-serializer",
  "llama.rn",
];

const [ignoredPackages, ...otherIgnorePatterns] = iosPreset.transformIgnorePatterns;
const transformIgnorePatterns = [
  ignoredPackages.replace("(?!(", `(?!(${ESM_ONLY_PACKAGES.join("|")}|`),
  ...otherIgnorePatterns,
];

// axios cannot reach a server under jest-expo, so code without React runs in plain Node.
const nodeProject = {
  displayName: "node",
  testEnvironment: "node",
  testMatch: ["**/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/device/"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transform: iosPreset.transform,
  transformIgnorePatterns,
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx", "<rootDir>/src/device/**/*.test.ts"],
    resolver: "react-native-worklets/jest/resolver",
    // Metro resolves this source too. Babel cannot find the worklets in the compiled `main`.
    moduleNameMapper: {
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transformIgnorePatterns,
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject("ios"), createPlatformProject("android")],
  // The first render in a worker transforms React Native, which is slow without a cache.
  testTimeout: 120_000,
};

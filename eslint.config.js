const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

// A layer may import only the layers listed after it.
const LAYERS = [
  ["test"],
  ["scripts"],
  ["dev"],
  ["index.ts"],
  ["src/App.tsx"],
  ["src/screens"],
  ["src/components"],
  ["src/hooks"],
  ["src/contexts"],
  ["src/device"],
  ["src/lookup"],
  ["src/explanation"],
  ["src/api"],
  ["src/db"],
  ["src/matching"],
  ["src/data", "src/locales"],
  ["src/types"],
  ["src/constants", "src/utils"],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: "Imports point down the layer list in docs/architecture.md.",
}));

const deviceZone = {
  target: ["src/App.tsx", "src/screens", "src/components", "src/hooks", "src/contexts"],
  from: "src/device",
  message: "Only the entry points import src/device; use useServices().",
};

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "screenshots"]),
  expoConfig,
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: true } },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly", __filename: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "import/no-restricted-paths": ["error", { zones: [...layerZones, deviceZone] }],
    },
  },
  {
    files: ["src/{lookup,explanation,api,db,matching}/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-*", "@react-*", "expo", "expo-*"] },
      ],
    },
  },
  {
    files: ["**/*.test.{ts,tsx}", "test/**/*.{ts,tsx}"],
    // A jest.mock factory can load a module only with require.
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);

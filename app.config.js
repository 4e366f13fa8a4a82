const tsx = require("tsx/cjs/api");

const { readReleaseConfig } = tsx.require("./src/device/releaseConfig.ts", __filename);

/** Returns app.json unchanged. A malformed EXPO_PUBLIC_ variable stops the build here. */
module.exports = ({ config }) => {
  readReleaseConfig();
  return config;
};

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <device-transfer>
    <exclude domain="database" path="." />
    <exclude domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
`;

function writeRulesFile(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  mkdirSync(xmlDirectory, { recursive: true });
  writeFileSync(path.join(xmlDirectory, "data_extraction_rules.xml"), RULES_XML);
  return config;
}

function setRulesAttribute(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  return config;
}

/** From Android 12, `allowBackup="false"` stops cloud backup but not device-to-device transfer. */
module.exports = function withoutDeviceTransfer(config) {
  const configWithRules = withDangerousMod(config, ["android", writeRulesFile]);
  return withAndroidManifest(configWithRules, setRulesAttribute);
};

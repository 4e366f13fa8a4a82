import { ERROR_SCENARIOS } from "./errors";
import { EXPLANATION_SCENARIOS } from "./explanation";
import { HISTORY_SCENARIOS } from "./history";
import { HOME_SCENARIOS } from "./home";
import { LABEL_SCENARIOS } from "./label";
import { RESULTS_SCENARIOS } from "./results";
import { SETTINGS_SCENARIOS } from "./settings";

export const SCENARIOS = [
  ...HOME_SCENARIOS,
  ...RESULTS_SCENARIOS,
  ...LABEL_SCENARIOS,
  ...EXPLANATION_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...ERROR_SCENARIOS,
];

import common from "./common.json";
import explanation from "./explanation.json";
import history from "./history.json";
import home from "./home.json";
import results from "./results.json";
import scan from "./scan.json";
import settings from "./settings.json";

export const ko = { common, explanation, history, home, results, scan, settings };

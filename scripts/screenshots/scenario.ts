import type { DevSettings } from "../../dev/devSettings";
import type { UserDataSeed } from "../../dev/services/seedUserData";
import type { AppDriver } from "./AppDriver";

/** One path through a newly installed app. */
export interface Scenario extends UserDataSeed {
  /** The start of each image's file name. */
  name: string;
  /** Also runs on the small phone. */
  isMain?: boolean;
  devSettings?: Partial<DevSettings>;
  /** Part of a console error that the scenario causes on purpose. */
  expectedError?: string;
  runSteps: (app: AppDriver) => Promise<void>;
}

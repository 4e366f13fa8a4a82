import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { use } from "react";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { App } from "@/App";

import { installBrowserShims } from "./browser/installBrowserShims";
import { DevMenu } from "./menu/DevMenu";
import { createDevServices } from "./services/createDevServices";
import { loadDevSettingsStore } from "./storedDevSettings";

if (Platform.OS === "web") installBrowserShims();

const environmentPromise = loadDevSettingsStore(AsyncStorage).then((devSettings) => ({
  devSettings,
  services: createDevServices(devSettings, AsyncStorage),
}));

function DevApp(): ReactElement {
  const { devSettings, services } = use(environmentPromise);
  return (
    <>
      <App services={services} />
      <DevMenu devSettings={devSettings} services={services} />
    </>
  );
}

registerRootComponent(DevApp);

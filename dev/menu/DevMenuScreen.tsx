import { reloadAppAsync } from "expo";
import { useSyncExternalStore } from "react";
import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Text } from "@/components/typography/Text";
import type { Services } from "@/types/services";

import { devSettingsSchema } from "../devSettings";
import type { DevSettings, DevSettingsStore } from "../devSettings";
import { backdateStoredData } from "./backdateStoredData";
import { OptionGroup } from "./OptionGroup";

const FIELD_TITLES: Record<keyof DevSettings, string> = {
  network: "Network",
  productInfo: "Product information source",
  rawMaterial: "Raw material source",
  recall: "Recall list (next download)",
  importBlock: "Import-blocked list (next download)",
  camera: "Camera (browser only)",
  cameraPermission: "Camera permission",
  locationPermission: "Location permission",
  textRecognition: "Text recognition (browser only)",
  model: "AI model (notConfigured needs a restart)",
  ads: "Ads",
};

export interface DevEnvironment {
  devSettings: DevSettingsStore;
  services: Services;
}

export function DevMenuScreen({
  devSettings,
  services,
  onClose,
}: DevEnvironment & { onClose: () => void }): ReactElement {
  const settings = useSyncExternalStore(devSettings.subscribe, devSettings.getSettings);

  async function backdateAndRestart(): Promise<void> {
    await backdateStoredData(services.storage, 2);
    await reloadAppAsync();
  }

  async function deleteCachedLists(): Promise<void> {
    await Promise.all(Object.values(services.sources.lists).map((list) => list.deleteList()));
    onClose();
  }

  return (
    <Screen>
      <ScrollBody>
        <Text role="heading" variant="title">
          Dev menu
        </Text>
        <ListGroup>
          <ListRow
            icon="calendar-arrow-left"
            title="Age data by two days"
            subtitle="History and cached lists; restarts the app"
            onPress={backdateAndRestart}
          />
          <ListRow
            icon="database-remove-outline"
            title="Delete cached lists"
            subtitle="The next lookup downloads them in the modes below"
            onPress={deleteCachedLists}
          />
          <ListRow icon="restart" title="Restart app" onPress={reloadAppAsync} />
        </ListGroup>
        {devSettingsSchema.keyof().options.map((field) => (
          <OptionGroup
            key={field}
            title={FIELD_TITLES[field]}
            options={devSettingsSchema.shape[field].options}
            selectedOption={settings[field]}
            onSelect={(option) => devSettings.updateSettings({ [field]: option })}
          />
        ))}
      </ScrollBody>
      <BottomBar>
        <Button label="Done" onPress={onClose} />
      </BottomBar>
    </Screen>
  );
}

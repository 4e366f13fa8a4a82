import * as Location from "expo-location";

import type { LocationProvider } from "@/types/location";

export const deviceLocation: LocationProvider = {
  requestPermission: async () => {
    // On Android a request starts the permission activity even when coarse access is granted,
    // because the library also asks for the precise location, which the manifest omits.
    const current = await Location.getForegroundPermissionsAsync();
    if (current.granted || !current.canAskAgain) return current.granted;
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },
  getCoarsePosition: async () => {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      // Sorting recall cards does not justify Android's dialog for enabling location services.
      mayShowUserSettingsDialog: false,
    });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};

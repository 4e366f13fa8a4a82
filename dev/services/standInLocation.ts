import type { Coordinates, LocationProvider } from "@/types/location";

export const BUSAN_COORDINATES: Coordinates = { latitude: 35.1796, longitude: 129.0756 };

export const standInLocation: LocationProvider = {
  requestPermission: async () => true,
  getCoarsePosition: async () => ({ ...BUSAN_COORDINATES }),
};

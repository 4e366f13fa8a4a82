import { resetDeviceMocks } from "./deviceMocks";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  // The library's mock lacks this hook.
  useReducedMotion: () => false,
}));
jest.mock("@gorhom/bottom-sheet", () => require("./bottomSheetMock").bottomSheetMock);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock("expo-localization", () => ({ useLocales: jest.fn() }));

beforeEach(resetDeviceMocks);

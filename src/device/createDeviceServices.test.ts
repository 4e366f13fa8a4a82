import axios from "axios";

import { SOURCE_IDS } from "@/types/sources";

import { createDeviceServices } from "./createDeviceServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("llama.rn", () => ({}));
jest.mock("react-native-blob-util", () => ({}));

const BARCODE_QUERY = { kind: "barcode", gtin: "08800000000022" };

beforeEach(() => {
  axios.defaults.adapter = jest.fn(async () => ({ status: 500 }));
  process.env.EXPO_PUBLIC_MFDS_API_KEY = "";
  process.env.EXPO_PUBLIC_MFDS_BASE_URL = "https://mfds.example";
  process.env.EXPO_PUBLIC_DATA_PORTAL_API_KEY = "";
  process.env.EXPO_PUBLIC_DATA_PORTAL_BASE_URL = "https://data-portal.example";
});

it.each(SOURCE_IDS)("reports %s as not configured without a key", async (sourceId) => {
  const result = await createDeviceServices().sources.clients[sourceId].query(BARCODE_QUERY);

  expect(result).toMatchObject({ state: "error", reason: "notConfigured" });
});

it("sends the Encoding form of the data.go.kr key encoded once", async () => {
  process.env.EXPO_PUBLIC_DATA_PORTAL_API_KEY = "ab%2Bc%3D";

  await createDeviceServices().sources.clients.importBlock.query(BARCODE_QUERY);

  const [request] = axios.defaults.adapter.mock.lastCall;
  expect(axios.getUri(request)).toContain("?serviceKey=ab%2Bc%3D&");
});

it("has an ad slot with no fill", async () => {
  const { adSlot } = createDeviceServices();

  expect(await adSlot.showBanner("id")).toBeNull();
  expect(await adSlot.maybeShowInterstitial(false, "id")).toBeNull();
});

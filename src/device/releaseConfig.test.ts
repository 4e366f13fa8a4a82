import { readReleaseConfig } from "./releaseConfig";

const MODEL_VARIABLES = {
  EXPO_PUBLIC_MODEL_URL: "https://models.example/explainer.gguf",
  EXPO_PUBLIC_MODEL_VERSION: "2027.1",
  EXPO_PUBLIC_MODEL_SIZE_BYTES: "812000000",
  EXPO_PUBLIC_MODEL_SHA256: "ab".repeat(32),
};

function readConfigWith(variables) {
  Object.assign(process.env, variables);
  return readReleaseConfig();
}

beforeEach(() => {
  Object.keys(process.env)
    .filter((name) => name.startsWith("EXPO_PUBLIC_"))
    .forEach((name) => Reflect.deleteProperty(process.env, name));
});

it("uses the providers' origins, no keys and no model when nothing is set", () => {
  expect(readReleaseConfig()).toEqual({
    sourceConfig: {
      mfdsBaseUrl: "https://openapi.foodsafetykorea.go.kr",
      dataPortalBaseUrl: "https://apis.data.go.kr",
    },
  });
});

it.each(["EXPO_PUBLIC_MFDS_API_KEY", "EXPO_PUBLIC_MFDS_BASE_URL", "EXPO_PUBLIC_MODEL_URL"])(
  "treats a blank %s as unset",
  (name) => {
    const expected = readReleaseConfig();

    expect(readConfigWith({ [name]: " " })).toEqual(expected);
  },
);

it.each([
  ["Decoding", "ab+c/d=="],
  ["Encoding", "ab%2Bc%2Fd%3D%3D"],
])("accepts the %s form of the data.go.kr key", (_form, key) => {
  const { sourceConfig } = readConfigWith({ EXPO_PUBLIC_DATA_PORTAL_API_KEY: key });

  expect(sourceConfig.dataPortalApiKey).toBe("ab+c/d==");
});

it("names a truncated key without printing it", () => {
  expect(() => readConfigWith({ EXPO_PUBLIC_DATA_PORTAL_API_KEY: "secret%3" })).toThrow(
    new Error("EXPO_PUBLIC_DATA_PORTAL_API_KEY: Expected the key's Encoding or Decoding form"),
  );
});

it("reads the model's details", () => {
  expect(readConfigWith(MODEL_VARIABLES).modelConfig).toEqual({
    url: "https://models.example/explainer.gguf",
    version: "2027.1",
    sizeBytes: 812_000_000,
    sha256: "ab".repeat(32),
  });
});

it("lower-cases the model's digest", () => {
  const variables = { ...MODEL_VARIABLES, EXPO_PUBLIC_MODEL_SHA256: "AB".repeat(32) };

  expect(readConfigWith(variables).modelConfig.sha256).toBe("ab".repeat(32));
});

it.each([
  ["EXPO_PUBLIC_MFDS_BASE_URL", "http://mfds.example"],
  ["EXPO_PUBLIC_DATA_PORTAL_BASE_URL", "data-portal.example"],
  ["EXPO_PUBLIC_MODEL_URL", "http://models.example/explainer.gguf"],
  ["EXPO_PUBLIC_MODEL_VERSION", ""],
  ["EXPO_PUBLIC_MODEL_SIZE_BYTES", "812 MB"],
  ["EXPO_PUBLIC_MODEL_SIZE_BYTES", "0"],
  ["EXPO_PUBLIC_MODEL_SHA256", "abc123"],
])("rejects %s=%s", (name, value) => {
  expect(() => readConfigWith({ ...MODEL_VARIABLES, [name]: value })).toThrow(name);
});

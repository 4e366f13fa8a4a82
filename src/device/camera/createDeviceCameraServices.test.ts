import TextRecognition from "@react-native-ml-kit/text-recognition";
import { Camera } from "expo-camera";
import { File, Paths } from "expo-file-system";

import { createDeviceCameraServices } from "./createDeviceCameraServices";

const { camera, textRecognizer, photoFiles } = createDeviceCameraServices();

function createCacheFile(...pathSegments) {
  const file = new File(Paths.cache, ...pathSegments);
  file.parentDirectory.create({ idempotent: true });
  file.create({ overwrite: true });
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe("permission", () => {
  it.each([
    ["granted", true, "granted"],
    ["undetermined", true, "undetermined"],
    ["denied", true, "undetermined"],
    ["denied", false, "denied"],
  ])("reads status %s with canAskAgain %s as %s", async (status, canAskAgain, expected) => {
    jest
      .spyOn(Camera, "getCameraPermissionsAsync")
      .mockResolvedValue({ status, canAskAgain, granted: status === "granted" });

    expect(await camera.getPermission()).toBe(expected);
  });

  it.each(["granted", "denied"])(
    "returns %s from a request that can be repeated",
    async (status) => {
      jest
        .spyOn(Camera, "requestCameraPermissionsAsync")
        .mockResolvedValue({ status, canAskAgain: true, granted: status === "granted" });

      expect(await camera.requestPermission()).toBe(status);
    },
  );
});

describe("text recognition", () => {
  beforeEach(() => {
    jest.spyOn(TextRecognition, "recognize").mockResolvedValue({ text: "쌀, 소금\n우유 함유" });
  });

  it("uses the Korean script", async () => {
    const photo = createCacheFile("Camera", "label.jpg");

    await textRecognizer.recognizeText(photo.uri);

    expect(TextRecognition.recognize).toHaveBeenCalledWith(photo.uri, "Korean");
  });

  it("returns the whole text with its line breaks", async () => {
    const photo = createCacheFile("Camera", "label.jpg");

    expect(await textRecognizer.recognizeText(photo.uri)).toBe("쌀, 소금\n우유 함유");
  });

  it("rejects a missing file before it reaches ML Kit", async () => {
    const { uri } = new File(Paths.cache, "missing.jpg");

    await expect(textRecognizer.recognizeText(uri)).rejects.toThrow("No file exists");
    expect(TextRecognition.recognize).not.toHaveBeenCalled();
  });
});

describe("photo files", () => {
  it("deletes only the given photo", async () => {
    const photos = [createCacheFile("Camera", "a.jpg"), createCacheFile("Camera", "b.jpg")];

    await photoFiles.deletePhoto(photos[0].uri);

    expect(photos.map((photo) => photo.exists)).toEqual([false, true]);
  });

  it("deletes every photo and no other cached file", async () => {
    const files = [createCacheFile("Camera", "a.jpg"), createCacheFile("Fonts", "font.otf")];

    await photoFiles.deleteAllPhotos();

    expect(files.map((file) => file.exists)).toEqual([false, true]);
  });

  it("resolves when there is nothing to delete", async () => {
    await photoFiles.deleteAllPhotos();

    await expect(photoFiles.deleteAllPhotos()).resolves.toBeUndefined();
  });
});

import { Platform } from "react-native";
import ReactNativeBlobUtil from "react-native-blob-util";

jest.mock("react-native-blob-util", () => ({
  fs: { hash: jest.fn(async () => "digest") },
  ios: { excludeFromBackupKey: jest.fn(async () => undefined) },
}));

const MODEL_URL = "https://models.invalid/model.gguf";

// expo-file-system's own JavaScript runs, over the library's in-memory native module.
// jest-expo gives that module only to the library itself, so a spy captures it during the import.
const requireNativeModule = jest.spyOn(require("expo-modules-core"), "requireNativeModule");
const { getModelFile, modelFiles } = require("./modelFiles");
const nativeTask = requireNativeModule.mock.results
  .map(({ value }) => value.FileSystemDownloadTask?.prototype)
  .find(Boolean);
let nativeRequest;

function startNativeRequest() {
  return new Promise((resolve, reject) => {
    const emitProgress = (bytesWritten) => this.emit("progress", { bytesWritten });
    nativeRequest = { resolve, reject, emitProgress };
  });
}

function startTransfer(request) {
  return modelFiles.startTransfer({ url: MODEL_URL, onProgress: jest.fn(), ...request });
}

function writeFile(kind, byteCount) {
  const file = getModelFile(kind);
  file.create({ intermediates: true });
  file.write(new Uint8Array(byteCount));
}

function getFileSizes() {
  return Promise.all([modelFiles.getFileSize("partial"), modelFiles.getFileSize("model")]);
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(nativeTask, "start").mockImplementation(startNativeRequest);
  jest.spyOn(nativeTask, "resume").mockImplementation(startNativeRequest);
  jest.spyOn(nativeTask, "pause").mockReturnValue({ resumeData: "opaque" });
  jest.spyOn(nativeTask, "cancel");
  await modelFiles.deleteFiles();
});

describe("files", () => {
  it("hashes the partial file natively, by its path", async () => {
    expect(await modelFiles.hashPartialFile()).toBe("digest");
    expect(ReactNativeBlobUtil.fs.hash).toHaveBeenCalledWith(
      "/mock/document/model/model.partial",
      "sha256",
    );
  });

  it("replaces the model file with the partial file", async () => {
    writeFile("model", 5);
    writeFile("partial", 1000);

    await modelFiles.installPartialFile();

    expect(await getFileSizes()).toEqual([0, 1000]);
  });

  it("excludes the model from backups only on iOS", async () => {
    writeFile("partial", 1000);

    await modelFiles.installPartialFile();

    expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
      Platform.select({ ios: [["/mock/document/model/model.gguf"]], android: [] }),
    );
  });

  it("deletes both files", async () => {
    writeFile("model", 1000);
    writeFile("partial", 400);

    await modelFiles.deleteFiles();

    expect(await getFileSizes()).toEqual([0, 0]);
  });
});

describe("startTransfer", () => {
  it("downloads to the partial file", async () => {
    const { uri } = getModelFile("partial");
    const { result } = startTransfer();

    nativeRequest.resolve(uri);

    expect(await result).toEqual({ state: "completed" });
    const [url, destination] = nativeTask.start.mock.calls[0];
    expect([url, destination.uri]).toEqual([MODEL_URL, uri]);
  });

  it("reports progress", () => {
    const onProgress = jest.fn();
    startTransfer({ onProgress });

    nativeRequest.emitProgress(400);

    expect(onProgress).toHaveBeenCalledWith(400);
  });

  it("resolves as failed when the request rejects", async () => {
    const { result } = startTransfer();

    nativeRequest.reject(new Error("HTTP 503"));

    expect(await result).toEqual({ state: "failed" });
  });

  it("resumes from the file's size on Android and from the resume data on iOS", () => {
    writeFile("partial", 400);

    startTransfer({ resumeData: "opaque" });

    expect(nativeTask.resume.mock.calls[0][2]).toBe(
      Platform.select({ android: "400", ios: "opaque" }),
    );
  });

  it("returns the resume data of a pause only on iOS", async () => {
    const { result, pauseTransfer } = startTransfer();

    pauseTransfer();
    nativeRequest.resolve(null);

    expect(await result).toEqual({
      state: "paused",
      resumeData: Platform.select({ ios: "opaque" }),
    });
  });

  it("sends one native pause for two calls", () => {
    const { pauseTransfer } = startTransfer();

    pauseTransfer();
    pauseTransfer();

    expect(nativeTask.pause).toHaveBeenCalledTimes(1);
  });

  it("repeats a pause when bytes keep arriving, only on Android", () => {
    startTransfer().pauseTransfer();

    nativeRequest.emitProgress(400);

    expect(nativeTask.pause).toHaveBeenCalledTimes(Platform.select({ android: 2, ios: 1 }));
  });

  it("cancels the native task", () => {
    startTransfer().cancelTransfer();

    expect(nativeTask.cancel).toHaveBeenCalledTimes(1);
  });

  it("makes no native call after the task has ended and been released", async () => {
    const { result, pauseTransfer, cancelTransfer } = startTransfer();
    nativeRequest.reject(new Error("HTTP 503"));
    await result;

    pauseTransfer();
    cancelTransfer();

    expect(nativeTask.pause).not.toHaveBeenCalled();
    expect(nativeTask.cancel).not.toHaveBeenCalled();
  });
});

import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import ReactNativeBlobUtil from "react-native-blob-util";

import type { ModelFileKind, ModelFiles } from "@/types/explanation";

import { startFileTransfer } from "./fileTransfer";

const FILE_NAMES: Record<ModelFileKind, string> = {
  partial: "model.partial",
  model: "model.gguf",
};

/** Not in the cache directory, which the system may empty while the user is offline. */
function getModelDirectory(): Directory {
  return new Directory(Paths.document, "model");
}

export function getModelFile(kind: ModelFileKind): File {
  return new File(getModelDirectory(), FILE_NAMES[kind]);
}

/** react-native-blob-util takes paths, not URIs. The result is still percent-encoded. */
function removeScheme(uri: string): string {
  return uri.replace("file://", "");
}

export const modelFiles: ModelFiles = {
  getFreeBytes: async () => Paths.availableDiskSpace,

  getFileSize: async (kind) => {
    const file = getModelFile(kind);
    return file.exists ? file.size : 0;
  },

  startTransfer: (request) => {
    getModelDirectory().create({ idempotent: true });
    return startFileTransfer(getModelFile("partial"), request);
  },

  // Reads 1 MB at a time in native code. expo-crypto would need the whole file in memory.
  hashPartialFile: () => {
    const path = decodeURIComponent(removeScheme(getModelFile("partial").uri));
    return ReactNativeBlobUtil.fs.hash(path, "sha256");
  },

  installPartialFile: async () => {
    getModelFile("partial").moveSync(getModelFile("model"), { overwrite: true });
    if (Platform.OS === "ios") {
      // Keeps a file that can be downloaded again out of iCloud. The model works either way.
      const path = removeScheme(getModelFile("model").uri);
      await ReactNativeBlobUtil.ios.excludeFromBackupKey(path).catch(() => undefined);
    }
  },

  deleteFiles: async () => {
    const directory = getModelDirectory();
    if (directory.exists) directory.delete();
  },
};

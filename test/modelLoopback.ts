import { createHash, randomBytes } from "node:crypto";
import { once } from "node:events";
import * as fs from "node:fs";
import { createServer, get } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createModelManager } from "@/explanation/modelManager";
import { createEmitter } from "@/utils/createEmitter";

import { createDevSettingsStore } from "../dev/devSettings";
import { createMemoryStorage } from "../dev/services/memoryStorage";
import { createStandInNetwork } from "../dev/services/standInNetwork";

export const MODEL_BYTES = randomBytes(1000);

function computeSha256(bytes) {
  return createHash("sha256").update(bytes).digest("hex");
}

/** Returns a handler. With `endOffset`, the response stalls there, or drops if `shouldDrop`. */
export function sendModel({ bytes = MODEL_BYTES, ignoresRange, endOffset, shouldDrop } = {}) {
  return (response, rangeStart) => {
    const start = ignoresRange ? 0 : rangeStart;
    response.writeHead(start > 0 ? 206 : 200, { "Content-Length": bytes.length - start });
    if (endOffset === undefined) response.end(bytes.subarray(start));
    else
      response.write(bytes.subarray(start, endOffset), () => shouldDrop && response.socket.end());
  };
}

export function sendServerError(response) {
  response.writeHead(503).end();
}

/** `ModelFiles` on a real directory and a real connection, with Android's resume behaviour. */
function createNodeModelFiles(directory) {
  const partialPath = join(directory, "partial");
  const readSize = (kind) =>
    fs.statSync(join(directory, kind), { throwIfNoEntry: false })?.size ?? 0;

  function startTransfer({ url, onProgress }) {
    const controller = new AbortController();
    const { signal } = controller;

    async function runTransfer() {
      const offset = readSize("partial");
      const headers = offset > 0 ? { Range: `bytes=${offset}-` } : {};
      const response = await new Promise((resolve, reject) => {
        get(url, { headers, signal, agent: false }, resolve).on("error", reject);
      });
      if (response.statusCode >= 400) return { state: "failed" };
      if (response.statusCode === 200) fs.writeFileSync(partialPath, "");
      for await (const chunk of response) {
        fs.appendFileSync(partialPath, chunk);
        onProgress(readSize("partial"));
      }
      return { state: "completed" };
    }

    return {
      result: runTransfer().catch(() => ({ state: signal.aborted ? "paused" : "failed" })),
      pauseTransfer: () => controller.abort(),
      cancelTransfer: () => controller.abort(),
    };
  }

  return {
    startTransfer,
    getFreeBytes: async () => 1_000_000,
    getFileSize: async (kind) => readSize(kind),
    hashPartialFile: async () => computeSha256(await fs.promises.readFile(partialPath)),
    installPartialFile: async () => fs.renameSync(partialPath, join(directory, "model")),
    deleteFiles: async () =>
      fs.readdirSync(directory).forEach((name) => fs.rmSync(join(directory, name))),
  };
}

/** Resolves when the manager's status has every field of `expected`. */
export function waitForStatus(manager, expected) {
  return new Promise((resolve) => {
    const unsubscribe = manager.subscribe(checkStatus);
    function checkStatus() {
      const status = manager.getStatus();
      if (Object.entries(expected).some(([key, value]) => status[key] !== value)) return;
      unsubscribe();
      resolve(status);
    }
    checkStatus();
  });
}

/**
 * Serves the model on 127.0.0.1 for each test of the calling file. Each request takes the next of
 * `handlers`, and gets the whole model when none is left.
 */
export function setUpModelLoopback() {
  const fixture = {};
  const managers = [];
  let httpServer;
  let directory;

  beforeEach(async () => {
    directory = fs.mkdtempSync(join(tmpdir(), "salpim-model-"));
    httpServer = createServer(({ headers }, response) => {
      const rangeStart = Number(headers.range?.match(/\d+/)[0] ?? 0);
      fixture.rangeStarts.push(rangeStart);
      fixture.connectionClosed = once(response, "close");
      (fixture.handlers.shift() ?? sendModel())(response, rangeStart);
    });
    await once(httpServer.listen(0, "127.0.0.1"), "listening");
    Object.assign(fixture, {
      handlers: [],
      rangeStarts: [],
      storage: createMemoryStorage(),
      modelFiles: createNodeModelFiles(directory),
      onWriteError: jest.fn(),
    });
  });

  afterEach(async () => {
    await Promise.all(managers.splice(0).map((manager) => manager.deleteModel()));
    httpServer.close().closeAllConnections();
    await once(httpServer, "close");
    fs.rmSync(directory, { recursive: true });
  });

  fixture.listFiles = () => fs.readdirSync(directory);
  fixture.readModel = () => fs.readFileSync(join(directory, "model"));

  /** Creates and restores a manager on the test's storage and files, as a launch does. */
  fixture.launchManager = async ({ config, network = "wifi", services } = {}) => {
    const devSettings = createDevSettingsStore({ network });
    const suspensionChanges = createEmitter();
    let isSuspended = false;
    fixture.setNetwork = (value) => devSettings.updateSettings({ network: value });
    fixture.setSuspended = (value) => {
      isSuspended = value;
      suspensionChanges.emit();
    };
    const manager = createModelManager(
      {
        modelConfig: {
          url: `http://127.0.0.1:${httpServer.address().port}/model.gguf`,
          version: "1",
          sizeBytes: MODEL_BYTES.length,
          sha256: computeSha256(MODEL_BYTES),
          ...config,
        },
        modelFiles: fixture.modelFiles,
        storage: fixture.storage,
        network: createStandInNetwork(devSettings),
        suspension: { isSuspended: () => isSuspended, subscribe: suspensionChanges.subscribe },
        ...services,
      },
      fixture.onWriteError,
    );
    managers.push(manager);
    await manager.restoreModel();
    return manager;
  };

  fixture.downloadUntil = async (expectedStatus, launchOptions) => {
    const manager = await fixture.launchManager(launchOptions);
    await Promise.all([waitForStatus(manager, expectedStatus), manager.startDownload()]);
    return manager;
  };

  return fixture;
}

import { sendModel, setUpModelLoopback, waitForStatus } from "./modelLoopback";

const READY = { state: "ready" };

const fixture = setUpModelLoopback();

async function getStateAfterRelaunch(launchOptions) {
  return (await fixture.launchManager(launchOptions)).getStatus().state;
}

async function downloadToByte400() {
  fixture.handlers = [sendModel({ endOffset: 400 })];
  return fixture.downloadUntil({ downloadedBytes: 400 });
}

describe("restoreModel", () => {
  it("writes nothing on a fresh install", async () => {
    await fixture.launchManager();

    expect(await fixture.storage.getAllKeys()).toEqual([]);
  });

  it("finds a ready model", async () => {
    await fixture.downloadUntil(READY);

    expect(await getStateAfterRelaunch()).toBe("ready");
  });

  it("notices a missing file", async () => {
    await fixture.downloadUntil(READY);
    await fixture.modelFiles.deleteFiles();

    expect(await getStateAfterRelaunch()).toBe("missing");
  });

  it.each([
    ["outdated", { config: { version: "2" } }],
    ["outdated", { config: { sha256: "0".repeat(64) } }],
    ["notConfigured", { services: { modelConfig: undefined } }],
  ])("deletes the file and reports %s for %j", async (expectedState, launchOptions) => {
    await fixture.downloadUntil(READY);

    expect(await getStateAfterRelaunch(launchOptions)).toBe(expectedState);
    expect(fixture.listFiles()).toEqual([]);
  });

  it("resumes an unfinished download once, although it is called twice", async () => {
    await downloadToByte400();

    const manager = await fixture.launchManager();
    await manager.restoreModel();
    await waitForStatus(manager, READY);

    expect(fixture.rangeStarts).toEqual([0, 400]);
  });

  it("passes on the resume data of a pause in the previous launch", async () => {
    const startTransfer = jest.spyOn(fixture.modelFiles, "startTransfer");
    startTransfer.mockImplementationOnce(() => {
      fixture.setNetwork("mobile");
      return { result: Promise.resolve({ state: "paused", resumeData: "opaque" }) };
    });
    await fixture.downloadUntil({ state: "waitingForWifi" });
    await new Promise(setImmediate);

    await waitForStatus(await fixture.launchManager(), READY);

    expect(startTransfer.mock.calls[1][0].resumeData).toBe("opaque");
  });

  it("deletes the partial file of another version", async () => {
    await downloadToByte400();

    expect(await getStateAfterRelaunch({ config: { version: "2" } })).toBe("absent");
    expect(fixture.listFiles()).toEqual([]);
  });

  it("does not resume a cancelled download", async () => {
    await (await downloadToByte400()).deleteModel();

    expect(await getStateAfterRelaunch()).toBe("absent");
  });

  it("does not start a download that was refused for lack of space", async () => {
    jest.spyOn(fixture.modelFiles, "getFreeBytes").mockResolvedValueOnce(0);
    await fixture.downloadUntil({ state: "notEnoughStorage" });
    await new Promise(setImmediate);

    expect(await getStateAfterRelaunch()).toBe("absent");
  });

  it("restores the Wi-Fi only setting", async () => {
    await (await fixture.launchManager()).setWifiOnly(false);

    expect((await fixture.launchManager()).getStatus().wifiOnly).toBe(false);
  });

  it("keeps the model file when the storage cannot be read", async () => {
    await fixture.downloadUntil(READY);
    jest.spyOn(fixture.storage, "getItem").mockRejectedValue(new Error("SQLITE_IOERR"));

    await fixture.launchManager();

    expect(fixture.listFiles()).toEqual(["model"]);
  });
});

describe("deleteModelData", () => {
  it.each(["downloading", "verifying", "ready"])(
    "leaves no file and no key in state %s",
    async (state) => {
      const manager = await fixture.downloadUntil({ state });

      await manager.deleteModelData();
      await new Promise((resolve) => setTimeout(resolve, 50));

      expect(fixture.listFiles()).toEqual([]);
      expect(await fixture.storage.getAllKeys()).toEqual([]);
    },
  );

  it("rejects when the files cannot be deleted", async () => {
    const manager = await fixture.downloadUntil(READY);
    jest.spyOn(fixture.modelFiles, "deleteFiles").mockRejectedValueOnce(new Error("EACCES"));

    await expect(manager.deleteModelData()).rejects.toThrow("EACCES");
  });
});

it("reports a failed write and still completes the download", async () => {
  jest.spyOn(fixture.storage, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));

  await fixture.downloadUntil(READY);

  expect(fixture.onWriteError).toHaveBeenCalled();
});

import {
  MODEL_BYTES,
  sendModel,
  sendServerError,
  setUpModelLoopback,
  waitForStatus,
} from "./modelLoopback";

const READY = { state: "ready" };
const dropAt400 = sendModel({ endOffset: 400, shouldDrop: true });
const stallAt400 = sendModel({ endOffset: 400 });
const sendOtherBytes = sendModel({ bytes: Buffer.alloc(1000) });

const fixture = setUpModelLoopback();

describe("transfer", () => {
  it("installs the served bytes", async () => {
    await fixture.downloadUntil(READY);

    expect(fixture.listFiles()).toEqual(["model"]);
    expect(fixture.readModel()).toEqual(MODEL_BYTES);
  });

  it("makes one request for two starts", async () => {
    const manager = await fixture.launchManager();

    await Promise.all([
      manager.startDownload(),
      manager.startDownload(),
      waitForStatus(manager, READY),
    ]);

    expect(fixture.rangeStarts).toEqual([0]);
  });

  it("resumes from byte 400 after the connection drops there", async () => {
    fixture.handlers = [dropAt400];

    await fixture.downloadUntil(READY);

    expect(fixture.rangeStarts).toEqual([0, 400]);
    expect(fixture.readModel()).toEqual(MODEL_BYTES);
  });

  it("ends with the right bytes when the server ignores Range", async () => {
    fixture.handlers = [dropAt400, sendModel({ ignoresRange: true })];

    await fixture.downloadUntil(READY);

    expect(fixture.readModel()).toEqual(MODEL_BYTES);
  });

  it("stops retrying when a transfer gets no further than an earlier one", async () => {
    fixture.handlers = [
      dropAt400,
      sendModel({ ignoresRange: true, endOffset: 300, shouldDrop: true }),
    ];

    await fixture.downloadUntil({ state: "interrupted" });

    expect(fixture.rangeStarts).toEqual([0, 400]);
  });

  it.each([
    ["the user resumes", (manager) => manager.startDownload()],
    ["the network changes", () => fixture.setNetwork("wifi")],
  ])("continues an interrupted download when %s", async (_name, triggerResume) => {
    fixture.handlers = [dropAt400, sendServerError];
    const manager = await fixture.downloadUntil({ state: "interrupted" });

    await triggerResume(manager);
    await waitForStatus(manager, READY);

    expect(fixture.rangeStarts).toEqual([0, 400, 400]);
  });
});

describe("verification", () => {
  it.each([
    ["other bytes of the same size", sendOtherBytes],
    ["a sign-in page", sendModel({ bytes: Buffer.from("<html>Sign in</html>") })],
  ])("deletes a download of %s", async (_name, handler) => {
    fixture.handlers = [handler];

    await fixture.downloadUntil({ state: "corrupt" });

    expect(fixture.listFiles()).toEqual([]);
  });

  it("retries a corrupt download from byte 0", async () => {
    fixture.handlers = [sendOtherBytes];
    const manager = await fixture.downloadUntil({ state: "corrupt" });

    await manager.startDownload();
    await waitForStatus(manager, READY);

    expect(fixture.rangeStarts).toEqual([0, 0]);
  });

  it("repeats a failed hash without another request", async () => {
    jest.spyOn(fixture.modelFiles, "hashPartialFile").mockRejectedValueOnce(new Error("EIO"));
    const manager = await fixture.downloadUntil({ state: "interrupted" });

    await manager.startDownload();
    await waitForStatus(manager, READY);

    expect(fixture.rangeStarts).toEqual([0]);
  });
});

describe("free space", () => {
  it("makes no request with less than twice the model's size", async () => {
    fixture.modelFiles.getFreeBytes = async () => 1999;

    await fixture.downloadUntil({ state: "notEnoughStorage" });

    expect(fixture.rangeStarts).toEqual([]);
  });

  it("counts the bytes already downloaded when it resumes", async () => {
    const { modelFiles } = fixture;
    modelFiles.getFreeBytes = async () => 2000 - (await modelFiles.getFileSize("partial"));
    fixture.handlers = [dropAt400];

    await fixture.downloadUntil(READY);

    expect(fixture.rangeStarts).toEqual([0, 400]);
  });
});

describe("Wi-Fi only", () => {
  it("makes no request on mobile data by default", async () => {
    await fixture.downloadUntil({ state: "waitingForWifi" }, { network: "mobile" });

    expect(fixture.rangeStarts).toEqual([]);
  });

  it.each([
    ["on mobile data", () => fixture.setNetwork("mobile"), () => fixture.setNetwork("wifi")],
    ["suspended", () => fixture.setSuspended(true), () => fixture.setSuspended(false)],
  ])(
    "closes the connection while %s, then resumes",
    async (_name, blockTransfer, allowTransfer) => {
      fixture.handlers = [stallAt400];
      const manager = await fixture.downloadUntil({ downloadedBytes: 400 });

      blockTransfer();
      await waitForStatus(manager, { state: "waitingForWifi" });
      await fixture.connectionClosed;
      allowTransfer();
      await waitForStatus(manager, READY);

      expect(fixture.rangeStarts).toEqual([0, 400]);
    },
  );

  it("downloads on mobile data once it is turned off", async () => {
    const manager = await fixture.downloadUntil({ state: "waitingForWifi" }, { network: "mobile" });

    await manager.setWifiOnly(false);

    expect(await waitForStatus(manager, READY)).toMatchObject({ wifiOnly: false });
  });

  it("waits for any connection when it is off and the device is offline", async () => {
    const manager = await fixture.downloadUntil(
      { state: "waitingForWifi" },
      { network: "offline" },
    );

    await manager.setWifiOnly(false);
    await waitForStatus(manager, { state: "waitingForNetwork" });

    expect(fixture.rangeStarts).toEqual([]);
  });
});

describe("cancellation", () => {
  it("closes the connection and deletes the partial file", async () => {
    fixture.handlers = [stallAt400];
    const manager = await fixture.downloadUntil({ downloadedBytes: 400 });

    await manager.deleteModel();
    await fixture.connectionClosed;

    expect(manager.getStatus()).toMatchObject({ state: "absent", downloadedBytes: 0 });
    expect(fixture.listFiles()).toEqual([]);
  });

  it("stays absent when it follows the start immediately", async () => {
    const manager = await fixture.launchManager();

    await Promise.all([manager.startDownload(), manager.deleteModel()]);
    await new Promise(setImmediate);

    expect(manager.getStatus().state).toBe("absent");
  });
});

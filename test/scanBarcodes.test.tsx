import { act, fireEvent, screen } from "@testing-library/react-native";

import { createLookupRepository } from "@/db/lookupRepository";

import { renderApp } from "./renderApp";

const NUT_BAR = { type: "ean13", data: "8800000000015" };
const NOODLES = { type: "ean13", data: "8800000000022" };
const FOOD_QR = { type: "qr", data: "https://example.com/01/08800000000015?10=A7" };
const OTHER_QR = { type: "qr", data: "https://example.com/promotion" };
const INVALID_BARCODE = "8800000000016";
const UNREADABLE_MESSAGE = "Barcode unreadable – try again or type it";

async function emitCodes(app, codes) {
  for (const code of codes) await app.emitCode(code);
}

async function getStoredQueries(app) {
  const lookups = await createLookupRepository(app.storage, jest.fn()).listLookups();
  return lookups.map((lookup) => lookup.query);
}

it("opens Results for a scanned barcode", async () => {
  const app = await renderApp();

  await app.scanBarcode(NUT_BAR.data);

  expect(await screen.findByRole("heading", { name: "Results" })).toBeOnTheScreen();
});

it("does not accept a single read", async () => {
  const app = await renderApp();

  await app.emitCode(NUT_BAR);

  expect(await getStoredQueries(app)).toEqual([]);
});

it("looks up only the repeated code after a misread frame", async () => {
  const app = await renderApp();

  await emitCodes(app, [NOODLES, NUT_BAR, NUT_BAR]);

  expect(await getStoredQueries(app)).toEqual(["08800000000015"]);
});

it("does not accept equal reads that another barcode separates", async () => {
  const app = await renderApp();

  await emitCodes(app, [NUT_BAR, NOODLES, NUT_BAR]);

  expect(await getStoredQueries(app)).toEqual([]);
});

it("vibrates, looks up and navigates once for five reads in a burst", async () => {
  const app = await renderApp();
  const { onCodeScanned } = screen.UNSAFE_getByType(app.services.camera.Preview).props;

  // One batch, so that every read arrives before Results covers the preview.
  await act(async () => Array(5).fill(NUT_BAR).forEach(onCodeScanned));
  await app.advanceTime(300);

  expect(app.services.system.vibrate).toHaveBeenCalledTimes(1);
  expect(await getStoredQueries(app)).toHaveLength(1);
  expect(screen.getAllByText("Results", { includeHiddenElements: true })).toHaveLength(1);
});

it("accepts the same barcode again after returning from Results", async () => {
  const app = await renderApp();
  await app.scanBarcode(NUT_BAR.data);
  fireEvent.press(await screen.findByRole("button", { name: "Back" }));

  await app.scanBarcode(NUT_BAR.data);

  expect(await getStoredQueries(app)).toHaveLength(2);
});

it("does not pair a read with one from an earlier focus", async () => {
  const app = await renderApp();
  await app.emitCode(NUT_BAR);
  fireEvent.press(screen.getByRole("tab", { name: "Type" }));
  fireEvent.press(screen.getByRole("tab", { name: "Scan" }));

  await app.emitCode(NUT_BAR);

  expect(await getStoredQueries(app)).toEqual([]);
});

it.each([
  ["EAN-8", { type: "ean8", data: "88000008" }, "00000088000008"],
  ["UPC-A from Android", { type: "upc_a", data: "012345000010" }, "00012345000010"],
  ["UPC-A from iOS", { type: "ean13", data: "012345000010" }, "00012345000010"],
  ["UPC-E", { type: "upc_e", data: "07654325" }, "00076200005435"],
  ["an in-store code", { type: "ean13", data: "2012345012905" }, "02012345012905"],
  ["a Food QR code", FOOD_QR, "08800000000015"],
])("looks up %s as a GTIN-14", async (_name, code, expectedGtin) => {
  const app = await renderApp();

  await emitCodes(app, [code, code]);

  expect(await getStoredQueries(app)).toEqual([expectedGtin]);
});

it("neither requests nor opens the URL of a Food QR code", async () => {
  const app = await renderApp();

  await emitCodes(app, [FOOD_QR, FOOD_QR]);
  await screen.findByRole("heading", { name: "Results" });

  expect(app.requests.join("\n")).not.toContain("example.com");
  expect(app.services.system.openUrl).not.toHaveBeenCalled();
});

it("ignores any other QR code without a message", async () => {
  const app = await renderApp();

  await emitCodes(app, [OTHER_QR, OTHER_QR]);

  expect(screen.getByText("Hold the barcode inside the frame")).toBeOnTheScreen();
});

it.each([
  ["its Food QR code", FOOD_QR],
  ["another QR code", OTHER_QR],
])("accepts a barcode whose reads alternate with %s", async (_name, qrCode) => {
  const app = await renderApp();

  await emitCodes(app, [NUT_BAR, qrCode, NUT_BAR]);

  expect(await getStoredQueries(app)).toEqual(["08800000000015"]);
});

describe("a wrong check digit", () => {
  it("shows a message and starts no lookup", async () => {
    const app = await renderApp();

    await app.scanBarcode(INVALID_BARCODE);

    expect(screen.getByRole("alert", { name: UNREADABLE_MESSAGE })).toBeOnTheScreen();
    expect(await getStoredQueries(app)).toEqual([]);
  });

  it("stops showing the message after four seconds", async () => {
    const app = await renderApp();
    await app.scanBarcode(INVALID_BARCODE);

    await app.advanceTime(4000);

    expect(screen.queryByText(UNREADABLE_MESSAGE)).not.toBeOnTheScreen();
  });

  it("does not block the next barcode", async () => {
    const app = await renderApp();
    await app.scanBarcode(INVALID_BARCODE);

    await app.scanBarcode(NUT_BAR.data);

    expect(await getStoredQueries(app)).toEqual(["08800000000015"]);
  });
});

it("pauses detection in Label mode", async () => {
  const app = await renderApp();
  fireEvent.press(screen.getByRole("radio", { name: "Label" }));
  await app.scanBarcode(NOODLES.data);

  fireEvent.press(screen.getByRole("radio", { name: "Barcode" }));
  await app.scanBarcode(NUT_BAR.data);

  expect(await getStoredQueries(app)).toEqual(["08800000000015"]);
});

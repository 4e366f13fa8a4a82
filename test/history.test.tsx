import { fireEvent, screen } from "@testing-library/react-native";

import { createLookupRepository } from "@/db/lookupRepository";

import { createMemoryStorage } from "../dev/services/memoryStorage";
import { buildLookup } from "./lookupFixtures";
import { renderApp } from "./renderApp";
import {
  BARCODES,
  DAY_MS,
  flushUpdates,
  getRegion,
  openHistoryRow,
  openTab,
  pressButton,
  pressElement,
  skipTime,
  submitName,
} from "./userActions";

const SAVED_TITLE = "Roasted Nut Crunch Bar";
const UNSAVED_TITLE = "솔마루 양조간장";

async function renderAppWithHistory() {
  const app = await renderApp({ profile: { presetIds: ["peanut"] } });
  await submitName(BARCODES.recalledBar);
  await pressButton("Save");
  await pressButton("Back");
  await submitName(BARCODES.noIngredients);
  await pressButton("Back");
  await openTab("History");
  return app;
}

async function deleteRow(name) {
  fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await flushUpdates();
}

it("acceptance check 11: a two-day-old saved lookup is outdated, and Refresh renews its time", async () => {
  const app = await renderAppWithHistory();
  skipTime(2 * DAY_MS);
  await app.relaunch();
  await openHistoryRow(SAVED_TITLE);

  await pressButton("Outdated – refresh");

  expect(screen.getByText("Looked up 11 Jan 2027, 14:32")).toBeOnTheScreen();
  expect(screen.queryByText("Outdated – refresh")).toBeNull();
});

it("keeps the earlier records, with their times, after an offline refresh", async () => {
  const app = await renderAppWithHistory();
  await app.updateDevSettings({ network: "offline" });
  skipTime(2 * DAY_MS);
  await app.relaunch();
  await openHistoryRow(SAVED_TITLE);

  await pressButton("Outdated – refresh");

  expect(getRegion("Allergy").getByRole("heading", { name: "Peanut" })).toBeOnTheScreen();
  expect(getRegion("Allergy").getByText(/Fetched 9 Jan, 14:32/)).toBeOnTheScreen();
});

it("shows the empty state", async () => {
  await renderApp();

  await openTab("History");

  expect(screen.getByText("No lookups yet. Scan a product to begin.")).toBeOnTheScreen();
});

it("lists the newest lookup first", async () => {
  await renderAppWithHistory();

  const [firstRow] = screen.getAllByRole("button", { name: / · 14:32$/ });

  expect(firstRow).toHaveTextContent(UNSAVED_TITLE, { exact: false });
});

it("tags matches and unchecked sections", async () => {
  await renderAppWithHistory();

  expect(screen.getByText("Recall 1")).toBeOnTheScreen();
  expect(screen.getByText("Not checked: Import ban, Allergy, Hazard")).toBeOnTheScreen();
});

it("filters by Saved", async () => {
  await renderAppWithHistory();

  await pressElement(screen.getByRole("radio", { name: "Saved" }));

  expect(screen.getByText(SAVED_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(UNSAVED_TITLE)).toBeNull();
});

it("deletes a row with the button that a swipe reveals", async () => {
  await renderAppWithHistory();

  await pressElement(screen.getAllByText("Delete", { includeHiddenElements: true })[0]);

  expect(screen.queryByText(UNSAVED_TITLE)).toBeNull();
});

it("deletes a row with the screen-reader action", async () => {
  await renderAppWithHistory();

  await deleteRow(SAVED_TITLE);

  expect(screen.queryByText(SAVED_TITLE)).toBeNull();
});

it("stores a deleted lookup again on Undo", async () => {
  const app = await renderAppWithHistory();
  await deleteRow(SAVED_TITLE);

  await pressButton("Undo");
  await app.relaunch();
  await openTab("History");

  expect(screen.getByText(SAVED_TITLE)).toBeOnTheScreen();
});

describe("Clear all", () => {
  async function openConfirmation() {
    await renderAppWithHistory();
    await pressButton("History options");
    await pressButton("Clear all");
  }

  it("keeps saved lookups by default", async () => {
    await openConfirmation();

    await pressButton("Clear unsaved lookups (1)");

    expect(screen.getByText(SAVED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(UNSAVED_TITLE)).toBeNull();
  });

  it("clears saved lookups on request", async () => {
    await openConfirmation();

    await pressButton("Clear saved lookups too (2 in all)");

    expect(screen.getByText(/No lookups yet/)).toBeOnTheScreen();
  });
});

it("prunes only unsaved lookups at a launch after 30 days", async () => {
  const app = await renderAppWithHistory();
  skipTime(31 * DAY_MS);

  await app.relaunch();
  await openTab("History");

  expect(screen.getByText(SAVED_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(UNSAVED_TITLE)).toBeNull();
});

it("reopens an interrupted lookup with Retry instead of a skeleton", async () => {
  const app = await renderApp({ devSettings: { productInfo: "hang" } });
  await submitName(BARCODES.unknownImport);

  await app.relaunch();
  await openHistoryRow(`Barcode ${BARCODES.unknownImport}`);

  expect(getRegion("Hazard").getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByRole("progressbar")).toBeNull();
});

it("renders only a window of 2,000 lookups", async () => {
  const storage = createMemoryStorage();
  const lookups = createLookupRepository(storage, jest.fn());
  for (let index = 0; index < 2000; index++) {
    await lookups.insertLookup(
      buildLookup({ id: `${index}`, kind: "name", query: `Product ${index}`, saved: true }),
    );
  }
  await renderApp({ storage });

  await openTab("History");

  expect(screen.getAllByText(/^Product \d+$/).length).toBeLessThan(50);
});

it("shows the first screen while the stored lookups are still loading", async () => {
  const storage = { ...createMemoryStorage(), getAllKeys: () => new Promise(() => undefined) };

  await renderApp({ storage });

  expect(screen.getByRole("tab", { name: "Scan" })).toBeSelected();
});

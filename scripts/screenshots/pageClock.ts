// The page's clock is paused and advances only here. A state that ends after a delay, such as a
// snackbar or a download, therefore lasts until it is captured, however slow the machine is.
import type { Page } from "playwright-core";

/** In real time. */
const WAIT_TIMEOUT_MS = 90_000;
const POLL_STEP_MS = 100;
const LAYOUT_STEP_MS = 20;

/** Advances the page's clock until `condition` holds. */
export async function waitUntil(
  page: Page,
  description: string,
  condition: () => Promise<boolean>,
  stepMs = POLL_STEP_MS,
): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${description}`);
    await page.clock.runFor(stepMs);
  }
}

/** Advances the page's clock until three consecutive steps have the same markup. */
export async function waitForStableLayout(page: Page): Promise<void> {
  const body = await page.evaluateHandle(() => document.body);
  const snapshots: string[] = [];

  async function isStable(): Promise<boolean> {
    // Waits for real frames, in which the browser reports size changes to `onLayout`.
    await body.waitForElementState("stable");
    snapshots.push(await body.innerHTML());
    return snapshots.length >= 3 && new Set(snapshots.slice(-3)).size === 1;
  }

  await waitUntil(page, "a stable layout", isStable, LAYOUT_STEP_MS);
}

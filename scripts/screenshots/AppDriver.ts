import type { TFunction } from "i18next";
import type { Locator, Page } from "playwright-core";

import { TRANSLATORS } from "@/locales/translators";
import type { Language } from "@/types/common";

import { findPageProblems } from "./findPageProblems";
import { waitForStableLayout, waitUntil } from "./pageClock";

const HIDE_DEV_MENU_CSS = '[aria-label="Open dev menu"] { visibility: hidden }';

type Role = Parameters<Page["getByRole"]>[0];

/** The user actions and the captures of one page. */
export class AppDriver {
  readonly t: TFunction;
  readonly problems = new Set<string>();

  constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly outputPrefix: string,
  ) {
    this.t = TRANSLATORS[language].t;
  }

  /** Waits for a visible match, and returns the last one, which is on the topmost layer. */
  async findElement(locator: Locator): Promise<Locator> {
    const element = locator.filter({ visible: true }).last();
    await waitUntil(this.page, String(locator), () => element.isVisible());
    await waitForStableLayout(this.page);
    return element;
  }

  async waitForText(text: string): Promise<void> {
    await this.findElement(this.page.getByText(text));
  }

  async pressControl(name: string, role: Role = "button"): Promise<void> {
    await this.pressElement(this.page.getByRole(role, { name, exact: true }));
  }

  /** For a row, whose accessible name is longer than its title. */
  async pressText(text: string): Promise<void> {
    await this.pressElement(this.page.getByText(text, { exact: true }));
  }

  async pressElement(locator: Locator): Promise<void> {
    const element = await this.findElement(locator);
    await element.click();
  }

  /** Fills the field labelled `name`, or the only field. */
  async fillField(text: string, name?: string): Promise<void> {
    const field = await this.findElement(this.page.getByRole("textbox", { name, exact: true }));
    await field.fill(text);
  }

  async captureScreen(suffix?: string): Promise<void> {
    await waitForStableLayout(this.page);
    const imagePath = `${[this.outputPrefix, suffix].filter(Boolean).join("-")}.png`;
    await this.page.screenshot({
      path: imagePath,
      style: HIDE_DEV_MENU_CSS,
      animations: "disabled",
    });
    for (const problem of await findPageProblems(this.page, this.language)) {
      this.problems.add(problem);
    }
  }

  /** Captures the screen in a viewport that is tall enough for its scrolling content. */
  async captureFullLength(suffix = "full"): Promise<void> {
    await waitForStableLayout(this.page);
    const { width, height, hiddenHeight } = await this.page.evaluate(() => {
      const hiddenHeights = [...document.querySelectorAll("div")]
        .filter((element) => getComputedStyle(element).overflowY === "auto")
        .map((element) => element.scrollHeight - element.clientHeight);
      return {
        width: innerWidth,
        height: innerHeight,
        hiddenHeight: Math.max(0, ...hiddenHeights),
      };
    });
    await this.page.setViewportSize({ width, height: height + hiddenHeight });
    await this.captureScreen(suffix);
    await this.page.setViewportSize({ width, height });
  }
}

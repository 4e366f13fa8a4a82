import type { Page } from "playwright-core";

import type { Language } from "@/types/common";

import { findTextProblem } from "./findTextProblem";

export async function findPageProblems(page: Page, language: Language): Promise<string[]> {
  const texts = await page.evaluate(readTexts);
  const overflowingTexts = await page.evaluate(readOverflowingTexts);
  return [
    ...texts.flatMap((text) => findTextProblem(text, language) ?? []),
    ...overflowingTexts.map((text) => `Horizontal overflow: ${JSON.stringify(text.slice(0, 80))}`),
  ];
}

/** Runs in the page. Includes the text that only a screen reader presents. */
function readTexts(): string[] {
  const attributeValues = ["aria-label", "placeholder"].flatMap((name) =>
    [...document.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name) ?? ""),
  );
  return [...document.body.innerText.split("\n"), ...attributeValues];
}

/** Runs in the page. Finds content wider than the screen, a clipping view or its own text box. */
function readOverflowingTexts(): string[] {
  return [...document.querySelectorAll<HTMLElement>("body :not(input, textarea)")]
    .filter((element) => {
      const { overflowX, textOverflow } = getComputedStyle(element);
      const isBoundary = overflowX !== "visible" || element.matches("#root, [dir=auto]");
      const isOverflowing = element.scrollWidth > element.clientWidth + 1;
      return isBoundary && isOverflowing && textOverflow !== "ellipsis";
    })
    .map((element) => element.innerText);
}

import { createLookupRepository } from "@/db/lookupRepository";

import { GENERATION_DURATION_MS, writeStandInOutput } from "../dev/explanation/standInExplainer";
import {
  DOWNLOAD_DURATION_MS,
  VERIFICATION_DURATION_MS,
} from "../dev/explanation/standInModelFiles";
import { renderApp } from "./renderApp";
import { BARCODES, flushUpdates, pressButton } from "./userActions";

export const FOOTER = "Reference explanation, not medical or legal advice";
export const BYLINE = /^Written on this phone by AI/;

export async function openExplanation({ barcode = BARCODES.recalledBar, ...options } = {}) {
  const app = await renderApp({ profile: { presetIds: ["peanut", "milk"] }, ...options });
  await app.scanBarcode(barcode);
  await flushUpdates();
  await pressButton(options.language === "ko" ? "쉬운 설명" : "Explain");
  return app;
}

/** Advances past the download, the verification and the generation that follows. */
export async function finishDownload(app) {
  await app.advanceTime(DOWNLOAD_DURATION_MS + VERIFICATION_DURATION_MS);
  await finishGeneration(app);
}

export async function finishGeneration(app) {
  await app.advanceTime(GENERATION_DURATION_MS * 2);
}

export async function downloadAndExplain(options = {}) {
  const app = await openExplanation(options);
  await pressButton(options.language === "ko" ? "다운로드" : "Download");
  await finishDownload(app);
  return app;
}

/** Returns an `Explainer` whose `generateText` mock answers like the stand-in, without a delay. */
export function createMockExplainer() {
  const generateText = jest.fn(async (prompt) => writeStandInOutput(prompt));
  return { generateText, runWithModel: jest.fn((task) => task(generateText)) };
}

export async function readStoredExplanation(app) {
  const [lookup] = await createLookupRepository(app.storage, jest.fn()).listLookups();
  return lookup.explanation;
}

export async function getTotalFileSize({ services: { modelFiles } }) {
  return (await modelFiles.getFileSize("partial")) + (await modelFiles.getFileSize("model"));
}

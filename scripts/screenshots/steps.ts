// Steps that several scenarios share.
import type { AllergenProfile } from "@/types/allergens";

import type { DevSettings } from "../../dev/devSettings";
import { SAMPLE_PRODUCTS } from "../../dev/sources/sampleProducts";
import type { SampleProduct } from "../../dev/sources/sampleProducts";
import type { AppDriver } from "./AppDriver";
import { waitUntil } from "./pageClock";

export const PROFILE: Partial<AllergenProfile> = { presetIds: ["egg", "milk", "peanut"] };
export const SUPPLEMENT_TEXT = "Rice flour, gelatin, melatonin, magnesium stearate, soy lecithin";

export function getSampleProduct(productId: string): SampleProduct {
  const product = SAMPLE_PRODUCTS.find(({ id }) => id === productId);
  if (!product) throw new Error(`No sample product has id=${productId}`);
  return product;
}

export async function openTab(app: AppDriver, tab: "Scan" | "Type" | "History"): Promise<void> {
  await app.pressControl(app.t(`home.tabs.${tab}`), "tab");
}

export async function goBack(app: AppDriver): Promise<void> {
  await app.pressControl(app.t("common.back"));
}

export async function enterQuery(
  app: AppDriver,
  kind: "name" | "ingredient",
  query: string,
): Promise<void> {
  await openTab(app, "Type");
  await app.pressControl(app.t(`common.lookupKind.${kind}`));
  await app.fillField(query);
}

/** Resolves once Results is open; its sources may still be pending. */
export async function submitQuery(app: AppDriver): Promise<void> {
  await app.pressControl(app.t("common.lookUp"));
  await app.waitForText(app.t("results.checklist"));
}

export async function waitForSources(app: AppDriver): Promise<void> {
  const pendingStatus = app.page.getByText(app.t("results.sourceStatus.pending")).first();
  await waitUntil(app.page, "every source", () => pendingStatus.isHidden());
}

export async function lookUpQuery(
  app: AppDriver,
  kind: "name" | "ingredient",
  query: string,
): Promise<void> {
  await enterQuery(app, kind, query);
  await submitQuery(app);
  await waitForSources(app);
}

export async function lookUpProduct(app: AppDriver, productId: string): Promise<void> {
  await lookUpQuery(app, "name", getSampleProduct(productId).barcode);
}

export async function openSettingsRow(app: AppDriver, title: string): Promise<void> {
  await app.pressControl(app.t("common.settings"));
  await app.pressText(title);
}

export async function setNetwork(app: AppDriver, network: DevSettings["network"]): Promise<void> {
  await app.pressControl("Open dev menu");
  await app.pressControl(network, "radio");
  await app.pressControl("Done");
}

/** Makes the history and the cached lists two days old, which restarts the app. */
export async function backdateData(app: AppDriver): Promise<void> {
  await app.pressControl("Open dev menu");
  await Promise.all([app.page.waitForEvent("load"), app.pressText("Age data by two days")]);
}

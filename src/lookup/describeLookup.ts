import { match } from "ts-pattern";

import type { Translator } from "@/locales/translators";
import { formatBarcode } from "@/matching/barcodes";
import type { Lookup } from "@/types/lookup";
import { PRODUCT_SOURCE_IDS } from "@/types/records";
import type { SourceStatus } from "@/types/sources";

import { getSelectedProducts } from "./products";

export function getProductName(lookup: Lookup): string | undefined {
  return getSelectedProducts(lookup)[0]?.name ?? lookup.userName;
}

export function getManufacturer(lookup: Lookup): string | undefined {
  return getSelectedProducts(lookup).find(({ manufacturer }) => manufacturer)?.manufacturer;
}

export function getLookupTitle(lookup: Lookup, { t }: Translator): string {
  return (
    getProductName(lookup) ??
    match(lookup.kind)
      .with("barcode", () => t("results.barcode", { barcode: formatBarcode(lookup.query) }))
      .with("name", () => lookup.query)
      .with("ingredient", () => t("common.lookupKind.ingredient"))
      .exhaustive()
  );
}

/** Returns the maker and the barcode, where they are known and the title is not the barcode. */
export function getLookupSubtitle(lookup: Lookup): string {
  if (getProductName(lookup) === undefined) return "";
  const gtin =
    lookup.kind === "barcode"
      ? lookup.query
      : getSelectedProducts(lookup).find(({ barcode }) => barcode)?.barcode;
  return [getManufacturer(lookup), gtin && formatBarcode(gtin)].filter(Boolean).join("\u00a0· ");
}

export function describeSourceStatus(
  { state, reason, fetchedAt }: SourceStatus,
  { t }: Translator,
): string {
  if (state === "ok" && reason === "offline") return t("results.cachedList", { fetchedAt });
  const status = t(`results.sourceStatus.${reason ?? state}`);
  return t("results.statusWithTime", { status, fetchedAt });
}

/** Says why a lookup has no product, until the user supplies the label. */
export function describeMissingProduct(lookup: Lookup, { t }: Translator): string | undefined {
  const statuses = PRODUCT_SOURCE_IDS.map((sourceId) => lookup.sourceStatuses[sourceId]);
  const isUnknown =
    lookup.products.length === 0 && statuses.every(({ state }) => state === "empty");
  if (!isUnknown || lookup.userTexts.length > 0) return undefined;
  if (lookup.kind === "name") return t("results.productNote.unknownName");
  if (lookup.userName) return t("results.productNote.unknownProduct");
  const isInStoreCode = statuses.some(({ reason }) => reason === "inStoreCode");
  return t(
    isInStoreCode ? "results.productNote.inStoreCode" : "results.productNote.unknownBarcode",
  );
}

import { format } from "date-fns/format";
import { subDays } from "date-fns/subDays";
import { P, match } from "ts-pattern";

import { parseBarcode } from "@/matching/barcodes";

import sampleImportBlockRows from "./sampleImportBlockRows.json";
import { SAMPLE_PRODUCTS } from "./sampleProducts";
import type { SampleDataset, SampleProduct, SampleRecord } from "./sampleProducts";
import sampleRecallRows from "./sampleRecallRows.json";

export type ProviderRow = Record<string, string | null | undefined>;

type ListedProduct = Pick<SampleProduct, "name" | "barcode"> & SampleRecord;

function getListedProducts(dataset: SampleDataset): ListedProduct[] {
  return SAMPLE_PRODUCTS.flatMap(({ name, barcode, record }) =>
    record?.datasets.includes(dataset) ? [{ name, barcode, ...record }] : [],
  );
}

function toMfdsRow(product: ListedProduct): ProviderRow {
  return {
    PRDLST_REPORT_NO: product.reportNo,
    PRDLST_NM: product.name,
    BSSH_NM: product.manufacturer,
    PRMS_DT: "20240318",
  };
}

function toBarcodeRow(product: ListedProduct): ProviderRow {
  return { ...toMfdsRow(product), BAR_CD: product.barcode };
}

function toReportRow(product: ListedProduct): ProviderRow {
  return { ...toMfdsRow(product), RAWMTRL_NM: product.ingredientText, CHNG_DT: "20260921" };
}

function toHaccpRow(product: ListedProduct): ProviderRow {
  return {
    prdlstReportNo: product.reportNo,
    prdlstNm: product.name,
    manufacture: product.manufacturer,
    barcode: "알수없음",
    rawmtrl: product.ingredientText,
    allergy: product.allergenText ?? "알수없음",
  };
}

function toManufacturerFields(product: ListedProduct): ProviderRow[] {
  return [{ IMRPT_SN: "1", IMRPT_NO: product.reportNo, BUES_NM: product.manufacturer }];
}

function toIngredientFields({ ingredientText }: ListedProduct): ProviderRow[] {
  const elements = ingredientText.split(", ").map((name) => `<span>${name}</span>`);
  return [{ RWMT_LTID_SN: "1", PRVW_CN: elements.join(",&nbsp;") }];
}

function toAllergenFields({ allergenText }: ListedProduct): ProviderRow[] {
  const names = allergenText?.split(", ") ?? [];
  return names.map((name, index) => ({ ALG_CSG_MTR_SN: String(index + 1), ALG_CSG_MTR_NM: name }));
}

function toCautionFields({ cautionText }: ListedProduct): ProviderRow[] {
  return cautionText ? [{ FOOD_IDIF_DTL_SN: "1", ATENT_MTER_CN: cautionText }] : [];
}

/** Each label has one edition, which is valid at `now`. */
function getFoodQrRows(
  toFields: (product: ListedProduct) => ProviderRow[],
  now: Date,
): ProviderRow[] {
  return getListedProducts("FoodQR").flatMap((product) =>
    toFields(product).map((fields) => ({
      ELB_MNG_NO: `20261${product.barcode}`,
      VER_NO: "1",
      BRCD_NO: parseBarcode(product.barcode),
      PRDCT_NM: product.name,
      VLD_BGNG_YMD: format(subDays(now, 30), "yyyyMMdd"),
      VLD_END_YMD: "99991231",
      LAST_MDFCN_DT: "2026-11-02 09:15:00",
      ...fields,
    })),
  );
}

/** Returns every row of a service ID or operation, or undefined for an unknown one. */
export function getSampleRows(endpointName: string, now: Date): ProviderRow[] | undefined {
  return match(endpointName)
    .returnType<ProviderRow[] | undefined>()
    .with("I0490", () => sampleRecallRows)
    .with("getBlockRawIrdntInfo", () => sampleImportBlockRows)
    .with("C005", () => getListedProducts("C005").map(toBarcodeRow))
    .with("C002", () => getListedProducts("C002").map(toReportRow))
    .with(P.union("C006", "C003"), () => [])
    .with("getCertImgListServiceV3", () => getListedProducts("HACCP").map(toHaccpRow))
    .with("getFoodQrProdMnfInfo02", () => getFoodQrRows(toManufacturerFields, now))
    .with("getFoodQrProdRawmtrl02", () => getFoodQrRows(toIngredientFields, now))
    .with("getFoodQrAllrgyInfo02", () => getFoodQrRows(toAllergenFields, now))
    .with("getFoodQrIndctAttnInfo02", () => getFoodQrRows(toCautionFields, now))
    .otherwise(() => undefined);
}

import type { ImportBlockEntry, RecallEntry } from "@/types/records";

import type { Endpoint } from "./gateways/gateway";
import {
  foodQrAllergenRowSchema,
  foodQrCautionRowSchema,
  foodQrIngredientRowSchema,
  foodQrManufacturerRowSchema,
} from "./validators/foodQrRows";
import type { FoodQrRow } from "./validators/foodQrRows";
import { importBlockRowSchema } from "./validators/importBlockRows";
import type { RowSchema } from "./validators/parseRows";
import { barcodeRowSchema, haccpRowSchema, reportRowSchema } from "./validators/productRows";
import type { ProductRecord } from "./validators/productRows";
import { recallRowSchema } from "./validators/recallRows";

// MFDS gateway

export const RECALL_ENDPOINT: Endpoint<RecallEntry> = {
  name: "I0490",
  path: "I0490",
  rowSchema: recallRowSchema,
  pageSize: 1000,
  maxPageCount: 10,
};

function defineMfdsProductEndpoint(
  serviceId: string,
  rowSchema: RowSchema<ProductRecord>,
): Endpoint<ProductRecord> {
  // A 1,000-row page of these services takes 4 to 40 s.
  return { name: serviceId, path: serviceId, rowSchema, pageSize: 200, maxPageCount: 1 };
}

export const BARCODE_ENDPOINT = defineMfdsProductEndpoint("C005", barcodeRowSchema);
export const FOOD_REPORT_ENDPOINT = defineMfdsProductEndpoint("C002", reportRowSchema);

/** General food, livestock products and health functional food. A report is in only one. */
export const REPORT_ENDPOINTS = [
  FOOD_REPORT_ENDPOINT,
  defineMfdsProductEndpoint("C006", reportRowSchema),
  defineMfdsProductEndpoint("C003", reportRowSchema),
];

// Data portal gateway

export const IMPORT_BLOCK_ENDPOINT: Endpoint<ImportBlockEntry> = {
  name: "getBlockRawIrdntInfo",
  path: "/1471000/BlockRawIrdntInfoService/getBlockRawIrdntInfo",
  params: { type: "json" },
  rowSchema: importBlockRowSchema,
  pageSize: 500,
  maxPageCount: 10,
};

export const HACCP_ENDPOINT: Endpoint<ProductRecord> = {
  name: "HACCP",
  path: "/B553748/CertImgListServiceV3/getCertImgListServiceV3",
  params: { returnType: "json" },
  rowSchema: haccpRowSchema,
  pageSize: 100,
  maxPageCount: 2,
};

function defineFoodQrEndpoint(
  operation: string,
  rowSchema: RowSchema<FoodQrRow>,
): Endpoint<FoodQrRow> {
  return {
    name: operation,
    path: `/1471000/FoodQrInfoService02/${operation}`,
    params: { type: "json" },
    rowSchema,
    pageSize: 500,
    maxPageCount: 5,
    requiresEveryRow: true,
  };
}

export const FOOD_QR_ENDPOINTS = [
  defineFoodQrEndpoint("getFoodQrProdRawmtrl02", foodQrIngredientRowSchema),
  defineFoodQrEndpoint("getFoodQrAllrgyInfo02", foodQrAllergenRowSchema),
  defineFoodQrEndpoint("getFoodQrIndctAttnInfo02", foodQrCautionRowSchema),
  defineFoodQrEndpoint("getFoodQrProdMnfInfo02", foodQrManufacturerRowSchema),
];

import { z } from "zod";

import sampleProducts from "./sampleProducts.json";

const datasetSchema = z.enum(["FoodQR", "C005", "HACCP", "C002"]);
export type SampleDataset = z.infer<typeof datasetSchema>;

const sampleRecordSchema = z.object({
  datasets: z.array(datasetSchema),
  manufacturer: z.string(),
  reportNo: z.string(),
  ingredientText: z.string().default(""),
  allergenText: z.string().optional(),
  cautionText: z.string().optional(),
});
export type SampleRecord = z.infer<typeof sampleRecordSchema>;

const sampleProductSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** As printed on the pack. */
  barcode: z.string(),
  /** The state of Results that the product shows. */
  description: z.string(),
  /** The whole ingredient panel, as text recognition returns it. */
  labelText: z.string(),
  /** What the providers know; absent for a product that none of them lists. */
  record: sampleRecordSchema.optional(),
});
export type SampleProduct = z.infer<typeof sampleProductSchema>;

/** Fictional products and makers, which between them reach every section state. */
export const SAMPLE_PRODUCTS: SampleProduct[] = z.array(sampleProductSchema).parse(sampleProducts);

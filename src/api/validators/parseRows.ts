import type { z } from "zod";

/** Outputs undefined for a well-formed row that the app does not use. */
export type RowSchema<TRecord> = z.ZodType<TRecord | undefined>;

interface ParsedRows<TRecord> {
  records: TRecord[];
  malformedRowCount: number;
}

/** Validates each row separately, so that a malformed row costs only that row. */
export function parseRows<TRecord>(
  rows: unknown[],
  rowSchema: RowSchema<TRecord>,
): ParsedRows<TRecord> {
  const results = rows.map((row) => rowSchema.safeParse(row));
  return {
    records: results.map((result) => result.data).filter((record) => record !== undefined),
    malformedRowCount: results.filter((result) => !result.success).length,
  };
}

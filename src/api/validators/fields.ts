import { z } from "zod";

import { isIngredientPlaceholder, isUnknownValue } from "@/matching/placeholders";
import { calendarDateSchema } from "@/types/common";

const BLANK_PATTERN = /^[-_.\s]*$/;
const REPORT_NUMBER_PATTERN = /[1-9]\d{7}/;
const DATE_PREFIX_PATTERN = /^(\d{4})-?(\d{2})-?(\d{2})/;

/** Returns the trimmed text, or undefined for a blank or a provider's placeholder. */
export function cleanText(value: string | number | null | undefined): string | undefined {
  const text = String(value ?? "").trim();
  return BLANK_PATTERN.test(text) || isUnknownValue(text) ? undefined : text;
}

/** Returns "" for a missing ingredient list, so that a placeholder never counts as checked. */
export function cleanIngredientText(text: string | undefined): string {
  return text === undefined || isIngredientPlaceholder(text) ? "" : text;
}

export const optionalTextField = z.union([z.string(), z.number()]).nullish().transform(cleanText);

export const requiredTextField = optionalTextField.pipe(z.string());

/** A filler such as "0" or "수입" is dropped, or unrelated products would share a report number. */
export const reportNumberField = optionalTextField.transform((text) =>
  text !== undefined && REPORT_NUMBER_PATTERN.test(text) ? text : undefined,
);

/** Reads `YYYYMMDD` or `YYYY-MM-DD` and ignores any time after it. Other text is undefined. */
export const dateField = optionalTextField.transform((text) => {
  const date = text?.match(DATE_PREFIX_PATTERN)?.slice(1).join("-");
  return calendarDateSchema.safeParse(date).data;
});

export const countField = z.union([z.int().min(0), z.string().regex(/^\d+$/).transform(Number)]);

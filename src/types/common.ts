import { z } from "zod";

export type Language = "en" | "ko";

export const localizedTextSchema = z.object({ en: z.string(), ko: z.string() });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** An instant in UTC, as `Date.prototype.toISOString` prints it. */
export const timestampSchema = z.iso.datetime();

/** A calendar date, `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date();

export type Unsubscribe = () => void;

import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { createInstance } from "i18next";
import type { TFunction } from "i18next";

import type { Language, LocalizedText } from "@/types/common";

import { en } from "./en";
import { ko } from "./ko";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Formats for a timestamp or calendar date in copy, as in `{{fetchedAt, dayAndTime}}`. */
const DATE_PATTERNS: Record<string, LocalizedText> = {
  fullDate: { en: "d MMM yyyy", ko: "yyyy년 M월 d일" },
  fullDateAndTime: { en: "d MMM yyyy, HH:mm", ko: "yyyy년 M월 d일 HH:mm" },
  dayAndTime: { en: "d MMM, HH:mm", ko: "M월 d일 HH:mm" },
  day: { en: "d MMMM", ko: "M월 d일" },
  time: { en: "HH:mm", ko: "HH:mm" },
};

export interface Translator {
  t: TFunction;
  language: Language;
}

function createTranslator(language: Language, translation: object): Translator {
  const instance = createInstance();
  // With bundled resources, init completes synchronously.
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
  for (const [name, patterns] of Object.entries(DATE_PATTERNS)) {
    instance.services.formatter?.add(name, (value: string) =>
      format(parseISO(value), patterns[language]),
    );
  }
  return { t: instance.t, language };
}

export const TRANSLATORS: Record<Language, Translator> = {
  en: createTranslator("en", en),
  ko: createTranslator("ko", ko),
};

import { en } from "@/locales/en";
import { ko } from "@/locales/ko";
import type { Language } from "@/types/common";

const VERDICT_WORD_PATTERN = /safe|안전|안심/i;
/** i18next prints the key of a missing message. */
const MESSAGE_KEY_PATTERN = new RegExp(`\\b(${Object.keys(en).join("|")})\\.\\w`);
const MISSING_VALUE_PATTERN = /{{|\bundefined\b|\bNaN\b|\[object /;

const koreanMessages = listMessages(ko);
const englishOnlyMessages = listMessages(en).filter((message) => !koreanMessages.includes(message));

function listMessages(node: object | string): string[] {
  return typeof node === "string" ? [node] : Object.values(node).flatMap(listMessages);
}

/** Describes what is wrong with one line of a screen in `language`, if anything is. */
export function findTextProblem(text: string, language: Language): string | undefined {
  if (VERDICT_WORD_PATTERN.test(text)) return `Verdict word: ${text}`;
  const isUntranslated =
    MESSAGE_KEY_PATTERN.test(text) ||
    MISSING_VALUE_PATTERN.test(text) ||
    (language === "ko" && englishOnlyMessages.includes(text));
  return isUntranslated ? `Missing translation: ${text}` : undefined;
}

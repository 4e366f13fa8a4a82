import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { ModelLoadError } from "@/explanation/ModelLoadError";
import { MATCH_DESCRIPTIONS } from "@/explanation/signalFacts";
import type { FactsByCategory, SignalFacts } from "@/explanation/signalFacts";
import type { LocalizedText } from "@/types/common";
import type { Explainer, ExplanationPrompt, Paragraphs } from "@/types/explanation";
import { SIGNAL_CATEGORIES } from "@/types/signals";
import type { SignalCategory } from "@/types/signals";

import type { DevSettingsStore } from "../devSettings";
import { waitForDuration } from "./waitForDuration";

export const GENERATION_DURATION_MS = 1500;

const VERDICT_OUTPUT = JSON.stringify({ recall: "This product is fine to eat." });

const INGREDIENT_PHRASE: LocalizedText = {
  en: "appears in the ingredients",
  ko: "원재료에 적혀 있어요",
};

const MATCH_PHRASES: Record<string, LocalizedText> = {
  [MATCH_DESCRIPTIONS.barcode]: { en: "lists this barcode", ko: "이 바코드가 실려 있어요" },
  [MATCH_DESCRIPTIONS.reportNo]: {
    en: "lists this product’s report number",
    ko: "이 제품의 품목보고번호가 실려 있어요",
  },
  [MATCH_DESCRIPTIONS.nameAndManufacturer]: {
    en: "lists a similar name and maker",
    ko: "이름과 제조사가 비슷한 제품이 실려 있어요",
  },
  [MATCH_DESCRIPTIONS.nameOnly]: {
    en: "lists a product with a similar name",
    ko: "이름이 비슷한 제품이 실려 있어요",
  },
  [MATCH_DESCRIPTIONS.declared]: {
    en: "appears in the allergen statement",
    ko: "알레르기 표시에 적혀 있어요",
  },
  [MATCH_DESCRIPTIONS.recallNotice]: {
    en: "is named as undeclared in a recall notice",
    ko: "회수 공고에 미표시 성분으로 나와 있어요",
  },
  [MATCH_DESCRIPTIONS.probable]: {
    en: "may be part of one of the ingredients",
    ko: "원재료 중 하나에 들어 있을 수 있어요",
  },
  [MATCH_DESCRIPTIONS.precautionary]: {
    en: "appears in a may-contain or shared-facility statement",
    ko: "혼입 가능성을 알리는 문구에 적혀 있어요",
  },
};

const SENTENCE_WRITERS: Record<
  SignalCategory,
  (facts: SignalFacts, phrase: LocalizedText) => LocalizedText
> = {
  recall: ({ noticeDate }, phrase) =>
    noticeDate
      ? {
          en: `A notice from ${format(parseISO(noticeDate), "d MMM yyyy")} ${phrase.en}.`,
          ko: `${format(parseISO(noticeDate), "yyyy년 M월 d일")} 공고에 ${phrase.ko}.`,
        }
      : { en: `A notice ${phrase.en}.`, ko: `공고에 ${phrase.ko}.` },
  importBan: ({ name, detail = "" }) => ({
    en: `${name} is on Korea’s list of blocked ingredients. ${detail}`,
    ko: `${name} 성분이 국내 반입차단 목록에 있어요. ${detail}`,
  }),
  allergy: ({ name }, phrase) => ({
    en: `${name} ${phrase.en}.`,
    ko: `${name} 성분이 ${phrase.ko}.`,
  }),
  hazard: ({ name, matchedTerms = [], detail = "" }) => ({
    en: `The ingredients include ${matchedTerms[0] ?? name}. ${detail}`,
    ko: `원재료에 ${name} 성분이 적혀 있어요. ${detail}`,
  }),
};

const CLOSING_SENTENCES: Partial<Record<SignalCategory, LocalizedText>> = {
  recall: {
    en: "Most recalls cover one lot, so compare the dates with your pack.",
    ko: "공고는 보통 특정 제조분에만 해당하니 포장에 적힌 날짜와 비교해 보세요.",
  },
  importBan: {
    en: "The list applies to overseas direct purchases.",
    ko: "이 목록은 해외직구 식품에 적용돼요.",
  },
  hazard: { en: "The amount here is unknown.", ko: "이 제품에 든 양은 알 수 없어요." },
};

/** Fills templates from the prompt's Signals JSON, in the shape that the real model returns. */
export function writeStandInOutput({ signalsJson, language }: ExplanationPrompt): string {
  const factsByCategory: FactsByCategory = JSON.parse(signalsJson);
  const paragraphs: Paragraphs = {};
  for (const category of SIGNAL_CATEGORIES) {
    const sentences = factsByCategory[category]?.map((facts) =>
      SENTENCE_WRITERS[category](facts, MATCH_PHRASES[facts.match] ?? INGREDIENT_PHRASE),
    );
    paragraphs[category] = sentences
      ?.concat(CLOSING_SENTENCES[category] ?? [])
      .map((sentence) => sentence[language].trim())
      .join(" ");
  }
  return JSON.stringify(paragraphs);
}

export function createStandInExplainer(devSettings: DevSettingsStore): Explainer {
  return {
    runWithModel: async (task) => {
      await waitForDuration(GENERATION_DURATION_MS);
      const { model } = devSettings.getSettings();
      if (model === "loadError") throw new ModelLoadError(`DevSettings.model=${model}`);
      if (model === "generationError") throw new Error(`DevSettings.model=${model}`);
      return task(async (prompt) =>
        model === "verdict" ? VERDICT_OUTPUT : writeStandInOutput(prompt),
      );
    },
  };
}

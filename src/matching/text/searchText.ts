import type { Span } from "./spans";

/** One text in the three forms that matching needs, with the offsets between them. */
export interface SearchText {
  original: string;
  /** NFKC and lower case, without accents or invisible characters. Whitespace is kept. */
  folded: string;
  /** `folded` without gaps. Terms are searched here. */
  key: string;
  /** For each index of `key`, its index in `folded`. */
  foldedIndexes: number[];
  /** For each index of `folded`, where its source character starts and ends in `original`. */
  originalStarts: number[];
  originalEnds: number[];
}

/** A gap is a run of characters that can interrupt a term: "pine nut", "5-HTP", "Red #40". */
export const GAPS = /[\s_'#-]+/g;
const NON_GAPS = /[^\s_'#-]+/g;

const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const APOSTROPHES = /[`‘’ʼ′]/g;
/** U+119E is the NFKC form of the separator ㆍ, and would otherwise count as a letter. */
const MIDDLE_DOTS = /[\u302e\u119e•∙⋅‧・]/g;
const COMMAS = /[、،]/g;
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

/** Accents, kana voicing marks, and the vowel and final jamo of decomposed Hangul. */
const COMBINING = "[\\u0300-\\u036f\\u3099\\u309a\\uff9e\\uff9f\\u1161-\\u1175\\u11a8-\\u11c2]";
/** Group 1 is a run that folds one to one. Any other segment is one character with its marks. */
const SEGMENTS = new RegExp(`([\\n -~가-힣]+)(?!${COMBINING})|\\r\\n|[^]${COMBINING}*`, "gu");

export function createSearchText(original: string): SearchText {
  let folded = "";
  const originalStarts: number[] = [];
  const originalEnds: number[] = [];
  for (const { 0: segment, 1: run, index } of original.matchAll(SEGMENTS)) {
    const foldedSegment = run ? run.toLowerCase() : foldCharacters(segment);
    folded += foldedSegment;
    for (let offset = 0; offset < foldedSegment.length; offset++) {
      originalStarts.push(run ? index + offset : index);
      originalEnds.push(run ? index + offset + 1 : index + segment.length);
    }
  }

  let key = "";
  const foldedIndexes: number[] = [];
  for (const { 0: run, index } of folded.matchAll(NON_GAPS)) {
    key += run;
    for (let offset = 0; offset < run.length; offset++) foldedIndexes.push(index + offset);
  }

  return { original, folded, key, foldedIndexes, originalStarts, originalEnds };
}

/** Returns the form in which `term` occurs in `SearchText.key`. */
export function toSearchKey(term: string): string {
  return foldCharacters(term).replace(GAPS, "");
}

/** Converts a span of `text.key` to a span of `text.folded`. */
export function toFoldedSpan(text: SearchText, keyStart: number, keyEnd: number): Span {
  const start = text.foldedIndexes[keyStart] ?? 0;
  return { start, end: (text.foldedIndexes[keyEnd - 1] ?? start) + 1 };
}

/** Converts a span of `text.folded` to a span of `text.original`. */
export function toOriginalSpan(text: SearchText, span: Span): Span {
  const start = text.originalStarts[span.start] ?? 0;
  return { start, end: text.originalEnds[span.end - 1] ?? start };
}

/** Returns `span` as the original prints it, on one line. Korean wraps inside words. */
export function getPrintedText(text: SearchText, span: Span): string {
  const { start, end } = toOriginalSpan(text, span);
  return text.original
    .slice(start, end)
    .replace(/([가-힣\u1161-\u11c2-])[\r\n]+/g, "$1")
    .replace(/\s+/g, " ");
}

function foldCharacters(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, "")
    .normalize("NFC")
    .replace(DASHES, "-")
    .replace(APOSTROPHES, "'")
    .replace(MIDDLE_DOTS, "·")
    .replace(COMMAS, ",")
    .replace(LINE_BREAKS, "\n");
}

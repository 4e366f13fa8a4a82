import { Parser } from "htmlparser2";

// Inline tags add no separator, because one can split a word.
const BLOCK_TAGS = new Set(["br", "div", "li", "p", "td", "tr"]);
/** This stays a line break, or the items 땅콩 and 버터 would read as peanut butter. */
const BLOCK_BOUNDARY_BETWEEN_WORDS = /(?<=\p{L}) *\n\s*(?=\p{L})/u;
const HIDDEN_TAGS = new Set(["script", "style"]);

/** Removes tags, decodes entities and collapses whitespace, non-breaking spaces included. */
export function convertHtmlToText(html: string): string {
  let text = "";
  let isHidden = false;

  function handleTag(tagName: string, isOpening: boolean): void {
    if (HIDDEN_TAGS.has(tagName)) isHidden = isOpening;
    if (BLOCK_TAGS.has(tagName)) text += "\n";
  }

  new Parser({
    onopentagname: (tagName) => handleTag(tagName, true),
    onclosetag: (tagName) => handleTag(tagName, false),
    ontext: (chunk) => {
      if (!isHidden) text += chunk.replace(/\s/g, " ");
    },
  }).end(html);

  return text
    .split(BLOCK_BOUNDARY_BETWEEN_WORDS)
    .map((line) => line.replace(/\s+/g, " ").replace(/ ,/g, ",").trim())
    .join("\n");
}

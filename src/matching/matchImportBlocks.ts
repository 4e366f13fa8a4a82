import importAliases from "@/data/importAliases.json";
import importNameParts from "@/data/importNameParts.json";
import type { LocalizedText } from "@/types/common";
import type { ImportBanMatch, MatchText } from "@/types/matching";
import type { ImportBlockEntry } from "@/types/records";

import { findListMentions } from "./findListMentions";
import {
  getImportNameRole,
  parseKoreanName,
  shortenImportName,
  splitImportNames,
} from "./importNames";
import { memoizeByInstance } from "./memoize";
import { normalizeText } from "./normalizeText";
import { summarizeMentions } from "./terms/mentions";
import { createTermIndex } from "./terms/termIndex";
import type { TermGroup, TermList } from "./terms/termIndex";

type ImportCard = Omit<ImportBanMatch, "matchedTerms" | "textId" | "ranges">;

interface ImportAlias {
  /** The title of an entry whose English name is missing or misspelt. */
  englishTitle?: string;
  /** Names of the provider's that mean something else on a label, such as 부추 and PEA. */
  ignoredNames?: readonly string[];
  /** What labels print, in addition to the provider's names. */
  match?: TermList;
}

/** Keyed by the first Korean name of an entry. */
const IMPORT_ALIASES = new Map<string, ImportAlias>(Object.entries(importAliases));

const getImportIndex = memoizeByInstance((entries: readonly ImportBlockEntry[]) =>
  createTermIndex(entries.map(createTermGroup)),
);

/** Returns one match per list entry, in the order of their first mentions, conditional ones last. */
export function matchImportBlocks(
  entries: readonly ImportBlockEntry[],
  texts: readonly MatchText[],
): ImportBanMatch[] {
  const mentionsByCard = findListMentions(getImportIndex(entries), texts);
  const matches = Array.from(mentionsByCard, ([card, mentions]) => ({
    ...card,
    ...summarizeMentions(mentions),
  }));
  return [
    ...matches.filter(({ matchBasis }) => matchBasis === "ingredient"),
    ...matches.filter(({ matchBasis }) => matchBasis === "conditional"),
  ];
}

function createTermGroup(entry: ImportBlockEntry): TermGroup<ImportCard> {
  const { name, condition } = parseKoreanName(entry.koreanName);
  const names = [name, entry.englishName ?? "", entry.aliasText ?? ""].flatMap(splitImportNames);
  const alias = IMPORT_ALIASES.get(names[0] ?? "") ?? {};

  return {
    list: createTermList(names, alias),
    value: {
      category: "importBan",
      sourceRef: entry.koreanName,
      title: { en: alias.englishTitle ?? entry.englishName ?? name, ko: name },
      matchBasis: condition ? "conditional" : "ingredient",
      condition: condition ? localizeCondition(condition) : undefined,
      sourceRecordDate: entry.blockedAt,
    },
  };
}

function createTermList(names: string[], { ignoredNames = [], match }: ImportAlias): TermList {
  const list: TermList = { ...match };
  for (const name of new Set([...names, ...names.map(shortenImportName)])) {
    if (ignoredNames.includes(name)) continue;
    const role = getImportNameRole(name);
    list[role] = [...(list[role] ?? []), name];
  }
  return list;
}

/** A translation applies only to the exact provider's text, so a changed condition shows as is. */
function localizeCondition(condition: string): LocalizedText {
  const bundled = importNameParts.conditions.find(
    ({ providerText }) => normalizeText(providerText) === normalizeText(condition),
  );
  return bundled?.text ?? { en: condition, ko: condition };
}

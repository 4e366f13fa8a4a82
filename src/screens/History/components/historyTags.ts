import type { TagProps } from "@/components/feedback/Tag";
import { CATEGORY_ICONS } from "@/components/media/icons";
import type { Translator } from "@/locales/translators";
import { getDisplayState } from "@/lookup/describeSection";
import type { Section, SectionState } from "@/types/sections";

/** Each group of states shares one dashed tag, labelled by its first state. */
const INCOMPLETE_STATE_GROUPS: readonly (readonly [SectionState, ...SectionState[]])[] = [
  ["pending"],
  ["notChecked", "failed"],
  ["partlyChecked"],
];

/** Returns a tag per section with matches, then tags that name the sections not fully checked. */
export function getSectionTags(sections: readonly Section[], { t }: Translator): TagProps[] {
  const matchTags = sections
    .filter(({ signals }) => signals.length > 0)
    .map(({ category, signals }) => ({
      label: `${t(`common.shortCategory.${category}`)} ${signals.length}`,
      icon: CATEGORY_ICONS[category],
      tone: category,
    }));

  const stateTags = INCOMPLETE_STATE_GROUPS.flatMap((states) => {
    const names = sections
      .filter((section) => states.includes(getDisplayState(section)))
      .map(({ category }) => t(`common.shortCategory.${category}`));
    return names.length > 0
      ? [{ label: `${t(`common.sectionState.${states[0]}`)}: ${names.join(", ")}`, isDashed: true }]
      : [];
  });

  const tags: TagProps[] = [...matchTags, ...stateTags];
  if (tags.length === 0) tags.push({ label: t("common.sectionState.checked") });

  const fetchedAt = sections.find(({ cachedListAt }) => cachedListAt)?.cachedListAt;
  if (fetchedAt)
    tags.push({ label: t("results.listDate", { fetchedAt }), icon: "cloud-off-outline" });
  return tags;
}

import type { Lookup } from "@/types/lookup";
import type { SignalCategory } from "@/types/signals";

import type { IconName } from "./Icon";

export const CATEGORY_ICONS: Record<SignalCategory, IconName> = {
  recall: "bullhorn-outline",
  importBan: "airplane-off",
  allergy: "peanut-outline",
  hazard: "flask-outline",
};

export const LOOKUP_KIND_ICONS: Record<Lookup["kind"], IconName> = {
  barcode: "barcode",
  name: "magnify",
  ingredient: "format-list-text",
};

import { use } from "react";

import { LanguageContext } from "@/contexts/LanguageContext";
import { TRANSLATORS } from "@/locales/translators";
import type { Translator } from "@/locales/translators";

export function useTranslator(): Translator {
  return TRANSLATORS[use(LanguageContext)];
}

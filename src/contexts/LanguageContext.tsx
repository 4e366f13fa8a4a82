import { useLocales } from "expo-localization";
import { createContext } from "react";
import type { PropsWithChildren, ReactElement } from "react";

import type { Language } from "@/types/common";

export const LanguageContext = createContext<Language>("en");

/** Provides the first of the phone's preferred languages that the app has. */
export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = useLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === "en" || code === "ko");
  return <LanguageContext value={language ?? "en"}>{children}</LanguageContext>;
}

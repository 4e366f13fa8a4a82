import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import type { PropsWithChildren, ReactNode } from "react";

import { StorageErrorState } from "@/components/feedback/StorageErrorState";
import { FONT_FAMILIES } from "@/constants/theme";
import { useAllergenProfileQuery } from "@/hooks/useAllergenProfile";
import { useSettingsQuery } from "@/hooks/useSettings";

import { Screen } from "./Screen";

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: require("../../../assets/fonts/Pretendard-Regular.otf"),
  [FONT_FAMILIES.semibold]: require("../../../assets/fonts/Pretendard-SemiBold.otf"),
  [FONT_FAMILIES.bold]: require("../../../assets/fonts/Pretendard-Bold.otf"),
  ...MaterialCommunityIcons.font,
};

/** Renders its children once the fonts, the settings and the allergen profile are loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const queries = [useSettingsQuery(), useAllergenProfileQuery()];

  if (queries.some((query) => query.isError)) {
    return (
      <Screen>
        <StorageErrorState onRetry={() => queries.forEach((query) => void query.refetch())} />
      </Screen>
    );
  }
  const isLoading = (!areFontsLoaded && !fontError) || queries.some((query) => query.isPending);
  return isLoading ? <Screen /> : children;
}

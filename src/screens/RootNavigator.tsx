import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { use } from "react";
import type { ReactElement } from "react";

import { ColorSchemeContext, useColors } from "@/contexts/ColorSchemeContext";
import { useLaunchTasks } from "@/hooks/useLaunchTasks";
import { useLookupSubscription } from "@/hooks/useLookups";
import { useSettingsQuery } from "@/hooks/useSettings";
import type { RootStackParams } from "@/types/navigation";

import { AiModelScreen } from "./AiModel/AiModelScreen";
import { AllergenProfileScreen } from "./AllergenProfile/AllergenProfileScreen";
import { DataSourcesScreen } from "./DataSources/DataSourcesScreen";
import { DisclaimerScreen } from "./Disclaimer/DisclaimerScreen";
import { ExplanationScreen } from "./Explanation/ExplanationScreen";
import { FirstRunScreen } from "./FirstRun/FirstRunScreen";
import { HomeScreen } from "./Home/HomeScreen";
import { IngredientEntryScreen } from "./IngredientEntry/IngredientEntryScreen";
import { LabelCaptureScreen } from "./LabelCapture/LabelCaptureScreen";
import { OcrReviewScreen } from "./OcrReview/OcrReviewScreen";
import { ResultsScreen } from "./Results/ResultsScreen";
import { SettingsScreen } from "./Settings/SettingsScreen";

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { background } = useColors();
  const baseTheme = use(ColorSchemeContext) === "dark" ? DarkTheme : DefaultTheme;
  const isDisclaimerAccepted = useSettingsQuery().data?.disclaimerAcceptedAt !== undefined;
  useLookupSubscription();
  useLaunchTasks(isDisclaimerAccepted);

  return (
    <NavigationContainer theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isDisclaimerAccepted ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="IngredientEntry" component={IngredientEntryScreen} />
            <Stack.Screen name="LabelCapture" component={LabelCaptureScreen} />
            <Stack.Screen name="OcrReview" component={OcrReviewScreen} />
            <Stack.Screen name="Explanation" component={ExplanationScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="AllergenProfile" component={AllergenProfileScreen} />
            <Stack.Screen name="AiModel" component={AiModelScreen} />
            <Stack.Screen name="DataSources" component={DataSourcesScreen} />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
          </>
        ) : (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

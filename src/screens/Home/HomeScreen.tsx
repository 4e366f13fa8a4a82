import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { NoticeStrip } from "@/components/feedback/NoticeStrip";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { Screen } from "@/components/layout/Screen";
import { Wordmark } from "@/components/media/Wordmark";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";
import { HistoryScreen } from "@/screens/History/HistoryScreen";
import { ScanScreen } from "@/screens/Scan/ScanScreen";
import { TypeScreen } from "@/screens/Type/TypeScreen";
import type { HomeTabParams, RootScreenProps } from "@/types/navigation";

import { BannerAd } from "./components/BannerAd";
import { HomeTabBar } from "./components/HomeTabBar";

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeScreen({ navigation }: RootScreenProps<"Home">): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <View style={styles.header}>
        <Wordmark />
        <IconButton
          icon="cog-outline"
          label={t("common.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
      <Tabs.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: "top" }}
        tabBar={(tabBarProps) => (
          <View>
            <HomeTabBar {...tabBarProps} />
            <NoticeStrip message={t("home.strip")} />
            <OfflineBanner />
          </View>
        )}
      >
        <Tabs.Screen name="Scan" component={ScanScreen} />
        <Tabs.Screen name="Type" component={TypeScreen} />
        <Tabs.Screen name="History" component={HistoryScreen} />
      </Tabs.Navigator>
      <BannerAd />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
  },
});

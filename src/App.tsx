import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/feedback/ErrorBoundary";
import { RenderErrorScreen } from "@/components/feedback/RenderErrorScreen";
import { SnackbarHost } from "@/components/feedback/SnackbarHost";
import { WriteErrorNotice } from "@/components/feedback/WriteErrorNotice";
import { SheetHost } from "@/components/layout/SheetHost";
import { StartupGate } from "@/components/layout/StartupGate";
import { ColorSchemeProvider } from "@/contexts/ColorSchemeContext";
import { LanguageProvider } from "@/contexts/LanguageContext";
import { ServicesProvider } from "@/contexts/ServicesContext";
import { RootNavigator } from "@/screens/RootNavigator";
import type { Services } from "@/types/services";

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <ColorSchemeProvider>
            <LanguageProvider>
              <StatusBar />
              <SnackbarHost>
                <WriteErrorNotice />
                <StartupGate>
                  <ErrorBoundary renderFallback={(reset) => <RenderErrorScreen onReset={reset} />}>
                    <SheetHost>
                      <RootNavigator />
                    </SheetHost>
                  </ErrorBoundary>
                </StartupGate>
              </SnackbarHost>
            </LanguageProvider>
          </ColorSchemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

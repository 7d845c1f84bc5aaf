import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { UpdateGate } from "@/features/account/appUpdate/UpdateGate";
import { KeychainGate } from "@/features/account/sessions/KeychainGate";
import { ServicesContext } from "@/hooks/useServices";
import { AppNavigation } from "@/navigation/AppNavigation";
import { CrashBoundary } from "@/providers/CrashBoundary";
import { StoreProvider } from "@/providers/StoreProvider";
import { ThemeProvider } from "@/providers/ThemeProvider";
import { ToastProvider } from "@/providers/ToastProvider";
import type { Services } from "@/services/Services";
import { fontSources } from "@/theme";

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider>
              <ThemeProvider>
                <ToastProvider>
                  <CrashBoundary>
                    {(areFontsLoaded || fontError) && (
                      <UpdateGate>
                        <KeychainGate>
                          <AppNavigation />
                        </KeychainGate>
                      </UpdateGate>
                    )}
                  </CrashBoundary>
                </ToastProvider>
              </ThemeProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { ApplicationProvider } from "@ui-kitten/components";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";

import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/store/hooks";
import { darkColors, lightColors, mapping } from "@/theme";

export function ThemeProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const systemScheme = useColorScheme();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const isDark =
    (appearance === "system" ? systemScheme : appearance) === "dark";
  const colors = isDark ? darkColors : lightColors;

  useEffect(() => {
    services.appearance.setColorScheme(appearance);
  }, [appearance, services]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ApplicationProvider mapping={mapping} theme={colors}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ApplicationProvider>
  );
}

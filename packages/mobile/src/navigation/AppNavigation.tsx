import { useGetProfileQuery } from "@canji/api-client";
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { hideAsync } from "expo-splash-screen";
import { useEffect, useMemo } from "react";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useAppSelector } from "@/store/hooks";
import { useColors } from "@/theme";

import { AccessNavigator } from "./AccessNavigator";
import { WalletNavigator } from "./WalletNavigator";

export function AppNavigation() {
  const colors = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, ...colors, card: colors.background },
    }),
    [colors],
  );
  const isSignedIn = useAppSelector(
    (state) => state.session.accessToken !== null,
  );
  const profile = useAppSelector((state) => state.walletCache.profile);
  const profileQuery = useGetProfileQuery(undefined, { skip: !isSignedIn });
  const isOnboarded =
    profile !== undefined && profile.phoneVerified && profile.hasPin;

  useEffect(() => {
    void hideAsync();
  }, []);

  if (isSignedIn && !profile) {
    return (
      <Screen hasHeader={false}>
        <QueryView query={profileQuery} subject="your account" />
      </Screen>
    );
  }
  // The key unmounts open sheets in the same render as the screens that own them.
  return (
    <NavigationContainer key={String(isOnboarded)} theme={theme}>
      <BottomSheetModalProvider>
        {isOnboarded ? <WalletNavigator /> : <AccessNavigator />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

import { useGetProfileQuery } from "@canji/api-client";
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { hideAsync } from "expo-splash-screen";
import { useEffect, useMemo } from "react";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { AppLock } from "@/features/account/appLock/AppLock";
import { useAppSwitcherCover } from "@/features/account/appLock/useAppSwitcherCover";
import { ArrivalNotice } from "@/features/wallet/arrivals/ArrivalNotice";
import { SheetProvider } from "@/providers/SheetProvider";
import type { RootParamList } from "@/routes";
import { useAppSelector } from "@/store/hooks";
import { useColors } from "@/theme";

import { AccessNavigator } from "./AccessNavigator";
import { useIncomingLinks, usePendingLinkNotice } from "./useLinks";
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

  const navigationRef = useNavigationContainerRef<RootParamList>();
  const updateCover = useAppSwitcherCover(navigationRef);
  useIncomingLinks();
  usePendingLinkNotice();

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
    <NavigationContainer
      key={String(isOnboarded)}
      ref={navigationRef}
      theme={theme}
      onReady={updateCover}
      onStateChange={updateCover}
    >
      <AppLock isEnabled={isOnboarded}>
        <SheetProvider>
          {isOnboarded ? <WalletNavigator /> : <AccessNavigator />}
          {isOnboarded && <ArrivalNotice />}
        </SheetProvider>
      </AppLock>
    </NavigationContainer>
  );
}

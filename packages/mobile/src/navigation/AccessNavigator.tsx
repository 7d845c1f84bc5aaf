import { RegionPickerScreen } from "@/features/account/contacts/RegionPickerScreen";
import { useRetryRevocation } from "@/features/account/sessions/useSignOut";
import { AboutScreen } from "@/features/wallet/about/AboutScreen";
import { useAppSelector } from "@/store/hooks";
import type { RootState } from "@/store/rootReducer";

import { pinCreationScreens, registrationScreens } from "./groups/onboarding";
import { signedOutScreens } from "./groups/signedOut";
import { RootStack } from "./RootStack";

const SCREENS_BY_STAGE = {
  signedOut: signedOutScreens,
  registration: registrationScreens,
  pinCreation: pinCreationScreens,
};

/** The screens before the wallet. The profile decides the stage, so onboarding resumes. */
export function AccessNavigator() {
  const stage = useAppSelector(selectStage);
  const initialRouteName = useAppSelector(selectInitialRouteName);
  useRetryRevocation();

  // A navigator reads initialRouteName once, so each stage mounts its own.
  return (
    <RootStack.Navigator
      key={stage}
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
    >
      {SCREENS_BY_STAGE[stage]}
      <RootStack.Screen
        name="RegionPicker"
        navigationKey={stage}
        component={RegionPickerScreen}
        options={{ animation: "slide_from_bottom" }}
      />
      <RootStack.Screen
        name="About"
        navigationKey={stage}
        component={AboutScreen}
      />
    </RootStack.Navigator>
  );
}

function selectStage({ walletCache: { profile } }: RootState) {
  if (!profile) {
    return "signedOut";
  }
  return profile.phoneVerified ? "pinCreation" : "registration";
}

function selectInitialRouteName(state: RootState) {
  switch (selectStage(state)) {
    case "signedOut":
      return state.session.wasRevoked || state.session.isSignInRequested
        ? "SignIn"
        : "Welcome";
    case "registration":
      return state.walletCache.profile?.baseCurrencyChosen
        ? "PhoneCode"
        : "OnboardingCurrency";
    case "pinCreation":
      return "CreatePin";
  }
}

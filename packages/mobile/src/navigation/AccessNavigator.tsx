import { useAppSelector } from "@/store/hooks";

import { onboardingScreens } from "./groups/onboarding";
import { signedOutScreens } from "./groups/signedOut";
import { RootStack } from "./RootStack";

/** The screens before the wallet: sign-up, sign-in and onboarding. */
export function AccessNavigator() {
  const isSignedIn = useAppSelector(
    (state) => state.session.accessToken !== null,
  );

  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? onboardingScreens : signedOutScreens}
    </RootStack.Navigator>
  );
}

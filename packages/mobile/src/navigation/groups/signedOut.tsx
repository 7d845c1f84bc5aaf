import type { CodeDelivery, SmsChallenge } from "@canji/api-client";
import type { CountryCode } from "libphonenumber-js";

import { SignUpScreen } from "@/features/onboarding/SignUpScreen";
import { SignInEmailCodeScreen } from "@/features/signIn/SignInEmailCodeScreen";
import { SignInScreen } from "@/features/signIn/SignInScreen";
import { SignInSmsCodeScreen } from "@/features/signIn/SignInSmsCodeScreen";
import { WelcomeScreen } from "@/features/welcome/WelcomeScreen";

import { RootStack } from "../RootStack";

export type SignedOutParamList = {
  Welcome: undefined;
  SignUp: { region: CountryCode } | undefined;
  SignIn: undefined;
  SignInEmailCode: { email: string; delivery: CodeDelivery };
  SignInSmsCode: SmsChallenge;
};

export const signedOutScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="Welcome"
      component={WelcomeScreen}
      options={{ animationTypeForReplace: "pop" }}
    />
    <RootStack.Screen name="SignUp" component={SignUpScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen
      name="SignInEmailCode"
      component={SignInEmailCodeScreen}
    />
    <RootStack.Screen name="SignInSmsCode" component={SignInSmsCodeScreen} />
  </RootStack.Group>
);

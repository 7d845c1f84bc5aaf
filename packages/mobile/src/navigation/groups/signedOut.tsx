import { SignUpScreen } from "@/features/access/onboarding/SignUpScreen";
import { SignInEmailCodeScreen } from "@/features/access/signIn/SignInEmailCodeScreen";
import { SignInScreen } from "@/features/access/signIn/SignInScreen";
import { SignInSmsCodeScreen } from "@/features/access/signIn/SignInSmsCodeScreen";
import { WelcomeScreen } from "@/features/access/welcome/WelcomeScreen";
import { RootStack } from "@/navigation/RootStack";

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

import type { CodeDelivery } from "@canji/api-client";

import { ChangePinScreen } from "@/features/pins/ChangePinScreen";
import { ForgotPinScreen } from "@/features/pins/ForgotPinScreen";
import { ResetPinEmailCodeScreen } from "@/features/pins/ResetPinEmailCodeScreen";
import { ResetPinScreen } from "@/features/pins/ResetPinScreen";
import { ChangeEmailScreen } from "@/features/profile/ChangeEmailScreen";
import { ProfileScreen } from "@/features/profile/ProfileScreen";
import { VerifyEmailScreen } from "@/features/profile/VerifyEmailScreen";
import { DevicesScreen } from "@/features/sessions/DevicesScreen";

import { RootStack } from "../RootStack";

export type SecurityParamList = {
  Profile: undefined;
  ChangeEmail: undefined;
  VerifyEmail: { email: string; delivery: CodeDelivery };
  ChangePin: undefined;
  ForgotPin: undefined;
  ResetPinEmailCode: { delivery: CodeDelivery };
  ResetPin: { delivery: CodeDelivery };
  Devices: undefined;
};

export const securityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <RootStack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    <RootStack.Screen name="ChangePin" component={ChangePinScreen} />
    <RootStack.Screen name="ForgotPin" component={ForgotPinScreen} />
    <RootStack.Screen
      name="ResetPinEmailCode"
      component={ResetPinEmailCodeScreen}
    />
    <RootStack.Screen name="ResetPin" component={ResetPinScreen} />
    <RootStack.Screen name="Devices" component={DevicesScreen} />
  </RootStack.Group>
);

import { RegionPickerScreen } from "@/features/account/contacts/RegionPickerScreen";
import { LostDeviceScreen } from "@/features/account/lostDevice/LostDeviceScreen";
import { ForgotPinScreen } from "@/features/account/pinResets/ForgotPinScreen";
import { ResetPinEmailCodeScreen } from "@/features/account/pinResets/ResetPinEmailCodeScreen";
import { ResetPinScreen } from "@/features/account/pinResets/ResetPinScreen";
import { ChangePinScreen } from "@/features/account/pins/ChangePinScreen";
import { ChangeEmailScreen } from "@/features/account/profile/ChangeEmailScreen";
import { ChangePhoneScreen } from "@/features/account/profile/ChangePhoneScreen";
import { ProfileScreen } from "@/features/account/profile/ProfileScreen";
import { VerifyEmailScreen } from "@/features/account/profile/VerifyEmailScreen";
import { VerifyNewPhoneScreen } from "@/features/account/profile/VerifyNewPhoneScreen";
import { DevicesScreen } from "@/features/account/sessions/DevicesScreen";
import { RootStack } from "@/navigation/RootStack";

export const securityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <RootStack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    <RootStack.Screen name="ChangePhone" component={ChangePhoneScreen} />
    <RootStack.Screen
      name="RegionPicker"
      component={RegionPickerScreen}
      options={{ animation: "slide_from_bottom" }}
    />
    <RootStack.Screen name="VerifyNewPhone" component={VerifyNewPhoneScreen} />
    <RootStack.Screen name="ChangePin" component={ChangePinScreen} />
    <RootStack.Screen name="ForgotPin" component={ForgotPinScreen} />
    <RootStack.Screen
      name="ResetPinEmailCode"
      component={ResetPinEmailCodeScreen}
    />
    <RootStack.Screen name="ResetPin" component={ResetPinScreen} />
    <RootStack.Screen name="Devices" component={DevicesScreen} />
    <RootStack.Screen name="LostDevice" component={LostDeviceScreen} />
  </RootStack.Group>
);

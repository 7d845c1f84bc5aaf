import type { CountryCode } from "libphonenumber-js";

import { ChangeContactsScreen } from "@/features/onboarding/ChangeContactsScreen";
import { CreatePinScreen } from "@/features/onboarding/CreatePinScreen";
import { CurrencyScreen } from "@/features/onboarding/CurrencyScreen";
import { PhoneCodeScreen } from "@/features/onboarding/PhoneCodeScreen";

import { RootStack } from "../RootStack";

export type OnboardingParamList = {
  OnboardingCurrency: undefined;
  PhoneCode: undefined;
  ChangeContacts: { region: CountryCode } | undefined;
  RegionPicker: {
    returnRoute: "SignUp" | "ChangeContacts";
    region: CountryCode;
  };
  CreatePin: undefined;
};

export const registrationScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="OnboardingCurrency"
      component={CurrencyScreen}
      options={{ animationTypeForReplace: "pop" }}
    />
    <RootStack.Screen name="PhoneCode" component={PhoneCodeScreen} />
    <RootStack.Screen name="ChangeContacts" component={ChangeContactsScreen} />
  </RootStack.Group>
);

export const pinCreationScreens = (
  <RootStack.Screen name="CreatePin" component={CreatePinScreen} />
);

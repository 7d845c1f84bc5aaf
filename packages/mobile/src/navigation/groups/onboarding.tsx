import { ChangeContactsScreen } from "@/features/access/onboarding/ChangeContactsScreen";
import { CreatePinScreen } from "@/features/access/onboarding/CreatePinScreen";
import { CurrencyScreen } from "@/features/access/onboarding/CurrencyScreen";
import { PhoneCodeScreen } from "@/features/access/onboarding/PhoneCodeScreen";
import { RootStack } from "@/navigation/RootStack";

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

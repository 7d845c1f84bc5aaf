import type { CountryCode } from "libphonenumber-js";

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

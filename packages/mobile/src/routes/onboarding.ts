import type { CountryCode } from "libphonenumber-js/mobile";

export type OnboardingParamList = {
  OnboardingCurrency: undefined;
  PhoneCode: undefined;
  ChangeContacts: { region: CountryCode } | undefined;
  RegionPicker: {
    returnRoute: "SignUp" | "ChangeContacts" | "ChangePhone";
    region: CountryCode;
  };
  CreatePin: undefined;
};

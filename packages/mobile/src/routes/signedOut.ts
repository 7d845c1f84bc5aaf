import type { CodeDelivery, SmsChallenge } from "@canji/api-client";
import type { CountryCode } from "libphonenumber-js/mobile";

export type SignedOutParamList = {
  Welcome: undefined;
  SignUp: { region: CountryCode } | undefined;
  SignIn: undefined;
  SignInEmailCode: { email: string; delivery: CodeDelivery };
  SignInSmsCode: SmsChallenge;
};

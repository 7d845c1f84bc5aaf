import type { CodeDelivery } from "@canji/api-client";
import type { CountryCode } from "libphonenumber-js/mobile";

export type SecurityParamList = {
  Profile: undefined;
  ChangeEmail: { email: string } | undefined;
  VerifyEmail: { email: string; delivery: CodeDelivery };
  ChangePhone: { phone?: string; region?: CountryCode } | undefined;
  VerifyNewPhone: { phone: string; delivery: CodeDelivery };
  ChangePin: undefined;
  ForgotPin: undefined;
  ResetPinEmailCode: { delivery: CodeDelivery };
  ResetPin: { delivery: CodeDelivery };
  Devices: undefined;
  LostDevice: { passkeyIds: string[] };
};

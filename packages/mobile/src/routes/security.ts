import type { CodeDelivery } from "@canji/api-client";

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

import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ActivityParamList } from "./groups/activity";
import type { BillsParamList } from "./groups/bills";
import type { CoinsParamList } from "./groups/coins";
import type { IdentityParamList } from "./groups/identity";
import type { InvestmentsParamList } from "./groups/investments";
import type { LoansParamList } from "./groups/loans";
import type { NairaParamList } from "./groups/naira";
import type { OnboardingParamList } from "./groups/onboarding";
import type { RemittanceParamList } from "./groups/remittance";
import type { SecurityParamList } from "./groups/security";
import type { SettingsParamList } from "./groups/settings";
import type { SignedOutParamList } from "./groups/signedOut";
import type { SupportParamList } from "./groups/support";
import type { WalletParamList } from "./groups/wallet";

export type RootParamList = ActivityParamList &
  BillsParamList &
  CoinsParamList &
  IdentityParamList &
  InvestmentsParamList &
  LoansParamList &
  NairaParamList &
  OnboardingParamList &
  RemittanceParamList &
  SecurityParamList &
  SettingsParamList &
  SignedOutParamList &
  SupportParamList &
  WalletParamList;

export type ScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

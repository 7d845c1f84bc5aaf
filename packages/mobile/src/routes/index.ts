import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ActivityParamList } from "./activity";
import type { AutomationParamList } from "./automation";
import type { BillsParamList } from "./bills";
import type { CoinsParamList } from "./coins";
import type { IdentityParamList } from "./identity";
import type { InvestmentsParamList } from "./investments";
import type { LoansParamList } from "./loans";
import type { NairaParamList } from "./naira";
import type { OnboardingParamList } from "./onboarding";
import type { RemittanceParamList } from "./remittance";
import type { RequestsParamList } from "./requests";
import type { SecurityParamList } from "./security";
import type { SettingsParamList } from "./settings";
import type { SignedOutParamList } from "./signedOut";
import type { SupportParamList } from "./support";
import type { WalletParamList } from "./wallet";

export type RootParamList = ActivityParamList &
  AutomationParamList &
  BillsParamList &
  CoinsParamList &
  IdentityParamList &
  InvestmentsParamList &
  LoansParamList &
  NairaParamList &
  OnboardingParamList &
  RemittanceParamList &
  RequestsParamList &
  SecurityParamList &
  SettingsParamList &
  SignedOutParamList &
  SupportParamList &
  WalletParamList;

export type ScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

import type { AssetCode, Bank, BankAccountResponse } from "@canji/api-client";

import { AddBankAccountScreen } from "@/features/bankAccounts/AddBankAccountScreen";
import { BankAccountsScreen } from "@/features/bankAccounts/BankAccountsScreen";
import { BankPickerScreen } from "@/features/bankAccounts/BankPickerScreen";
import { FundScreen } from "@/features/funding/FundScreen";
import { WithdrawScreen } from "@/features/withdrawals/WithdrawScreen";

import { RootStack } from "../RootStack";

export type NairaParamList = {
  /** `assetCode` is the asset that the user was short of. */
  Fund: { assetCode?: AssetCode; bank?: Bank; opensUssd?: boolean } | undefined;
  /** `bankAccount` is not an id, because a new account is not yet in the cached list. */
  Withdraw:
    { sourceAsset?: AssetCode; bankAccount?: BankAccountResponse } | undefined;
  BankAccounts: undefined;
  AddBankAccount: { isForWithdrawal?: boolean; bank?: Bank } | undefined;
  /** Sets the `bank` parameter of `returnRoute`. */
  BankPicker: { returnRoute: "AddBankAccount" | "Fund"; isUssdOnly?: boolean };
};

export const nairaScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Fund" component={FundScreen} />
    <RootStack.Screen name="Withdraw" component={WithdrawScreen} />
    <RootStack.Screen name="BankAccounts" component={BankAccountsScreen} />
    <RootStack.Screen name="AddBankAccount" component={AddBankAccountScreen} />
    <RootStack.Screen
      name="BankPicker"
      component={BankPickerScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </RootStack.Group>
);

import type { AssetCode, Bank, BankAccountResponse } from "@canji/api-client";

export type NairaParamList = {
  /** `assetCode` is the asset that the user was short of. */
  Fund: { assetCode?: AssetCode; bank?: Bank; opensUssd?: boolean } | undefined;
  /** `bankAccount` is not an id, because a new account is not yet in the cached list. */
  Withdraw:
    | {
        sourceAsset?: AssetCode;
        bankAccount?: BankAccountResponse;
        amount?: string;
      }
    | undefined;
  BankAccounts: undefined;
  AddBankAccount: { isForWithdrawal?: boolean; bank?: Bank } | undefined;
  /** Sets the `bank` parameter of `returnRoute`. */
  BankPicker: { returnRoute: "AddBankAccount" | "Fund"; isUssdOnly?: boolean };
};

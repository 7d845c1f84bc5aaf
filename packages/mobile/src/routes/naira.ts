import type { AssetCode, Bank, ResolvedAccount } from "@canji/api-client";

import type { Timing } from "./automation";

/** An account as a receipt names it. It may since have been removed, or saved again with a new id. */
export type BankAccountDetails = ResolvedAccount;

export type NairaParamList = {
  /** `assetCode` is the asset that the user was short of. */
  Fund:
    | {
        assetCode?: AssetCode;
        bank?: Bank;
        opensUssd?: boolean;
        amount?: string;
      }
    | undefined;
  Withdraw:
    | {
        timing?: Timing;
        sourceAsset?: AssetCode;
        bankAccount?: BankAccountDetails;
        amount?: string;
      }
    | undefined;
  BankAccounts: undefined;
  AddBankAccount: { isForWithdrawal?: boolean; bank?: Bank } | undefined;
  /** Sets the `bank` parameter of `returnRoute`. */
  BankPicker: { returnRoute: "AddBankAccount" | "Fund"; isUssdOnly?: boolean };
};

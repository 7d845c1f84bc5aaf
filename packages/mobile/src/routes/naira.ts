import type { AssetCode, Bank, ResolvedAccount } from "@canji/api-client";

import type { Timing } from "./automation";

/** An account as a receipt names it. It may since have been removed, or saved again with a new id. */
export type BankAccountDetails = ResolvedAccount & {
  nickname?: string | null;
  /** True if the user did not choose it as a saved account, so it can be paid without being one. */
  canBeUnsaved?: boolean;
};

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
        narration?: string;
      }
    | undefined;
  BankAccounts: undefined;
  /** With `isForWithdrawal`, the form continues to Withdraw, which pays from `sourceAsset`. */
  AddBankAccount:
    | {
        isForWithdrawal?: boolean;
        sourceAsset?: AssetCode;
        /** The saved account becomes the destination on this asset's CashOut screen. */
        cashOutAsset?: AssetCode;
        bank?: Bank;
        accountNumber?: string;
      }
    | undefined;
  /** Sets the `bank` parameter of `returnRoute`. */
  BankPicker: { returnRoute: "AddBankAccount" | "Fund"; isUssdOnly?: boolean };
};

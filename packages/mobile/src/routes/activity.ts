import type { AssetCode } from "@canji/api-client";

export type ActivityParamList = {
  Transaction: { transactionId: string };
  SharedReceipt: { token: string };
  /** `description` tells the user whom `counterpartyId` names. */
  Nickname: {
    counterpartyId: string;
    nickname: string | null;
    description: string;
  };
  Statement: { assetCode?: AssetCode };
  Notifications: undefined;
  NotificationSettings: undefined;
};

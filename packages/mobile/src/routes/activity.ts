import type { AssetCode } from "@canji/api-client";

export type ActivityParamList = {
  Transaction: { transactionId: string };
  SharedReceipt: { token: string };
  Statement: { assetCode?: AssetCode };
  Notifications: undefined;
  NotificationSettings: undefined;
};

import type { AssetCode } from "@canji/api-client";

export type ActivityParamList = {
  Transaction: { transactionId: string };
  Statement: { assetCode?: AssetCode };
  Notifications: undefined;
  NotificationSettings: undefined;
};

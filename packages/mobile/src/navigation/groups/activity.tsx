import type { AssetCode } from "@canji/api-client";

import { StatementScreen } from "@/features/activity/StatementScreen";
import { NotificationSettingsScreen } from "@/features/notifications/NotificationSettingsScreen";
import { NotificationsScreen } from "@/features/notifications/NotificationsScreen";
import { TransactionScreen } from "@/features/transactions/TransactionScreen";

import { RootStack } from "../RootStack";

export type ActivityParamList = {
  Transaction: { transactionId: string };
  Statement: { assetCode?: AssetCode };
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const activityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Transaction" component={TransactionScreen} />
    <RootStack.Screen name="Statement" component={StatementScreen} />
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
    <RootStack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
  </RootStack.Group>
);

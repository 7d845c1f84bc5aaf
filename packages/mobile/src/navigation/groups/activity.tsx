import { NicknameScreen } from "@/features/money/nicknames/NicknameScreen";
import { TransactionScreen } from "@/features/money/transactions/TransactionScreen";
import { SharedReceiptScreen } from "@/features/wallet/activity/SharedReceiptScreen";
import { NotificationSettingsScreen } from "@/features/wallet/notifications/NotificationSettingsScreen";
import { NotificationsScreen } from "@/features/wallet/notifications/NotificationsScreen";
import { StatementScreen } from "@/features/wallet/statements/StatementScreen";
import { RootStack } from "@/navigation/RootStack";

export const activityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Transaction" component={TransactionScreen} />
    <RootStack.Screen name="SharedReceipt" component={SharedReceiptScreen} />
    <RootStack.Screen name="Statement" component={StatementScreen} />
    <RootStack.Screen name="Nickname" component={NicknameScreen} />
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
    <RootStack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
  </RootStack.Group>
);

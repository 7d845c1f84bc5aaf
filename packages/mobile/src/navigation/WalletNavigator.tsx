import { api } from "@canji/api-client";

import { useLiveUpdates } from "@/features/account/sessions/useLiveUpdates";
import { usePaymentRecovery } from "@/features/money/payments/usePaymentRecovery";
import { usePushNotifications } from "@/features/wallet/notifications/usePushNotifications";

import { activityScreens } from "./groups/activity";
import { automationScreens } from "./groups/automation";
import { billsScreens } from "./groups/bills";
import { coinsScreens } from "./groups/coins";
import { identityScreens } from "./groups/identity";
import { investmentsScreens } from "./groups/investments";
import { loansScreens } from "./groups/loans";
import { nairaScreens } from "./groups/naira";
import { remittanceScreens } from "./groups/remittance";
import { requestsScreens } from "./groups/requests";
import { securityScreens } from "./groups/security";
import { settingsScreens } from "./groups/settings";
import { supportScreens } from "./groups/support";
import { walletScreens } from "./groups/wallet";
import { RootStack } from "./RootStack";
import { usePendingLink } from "./useLinks";

/** Every screen of a signed-in user who has finished onboarding. */
export function WalletNavigator() {
  useLiveUpdates();
  usePushNotifications();
  usePaymentRecovery();
  usePendingLink();
  // The offline cache stores the reply, so nothing here renders it.
  api.endpoints.getOfflineRecords.useQuerySubscription();

  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {walletScreens}
      {activityScreens}
      {automationScreens}
      {billsScreens}
      {coinsScreens}
      {identityScreens}
      {investmentsScreens}
      {loansScreens}
      {nairaScreens}
      {remittanceScreens}
      {requestsScreens}
      {securityScreens}
      {settingsScreens}
      {supportScreens}
    </RootStack.Navigator>
  );
}

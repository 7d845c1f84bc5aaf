import { useMarkNotificationReadMutation } from "@canji/api-client";
import { StackActions } from "@react-navigation/native";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { RootParamList } from "@/routes";

type NotificationLink = {
  id: string;
  category: string;
  resourceId?: string | null;
};

/** Returns a function that marks a notification as read and opens what it is about. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const [markRead] = useMarkNotificationReadMutation();

  // `navigate` would reuse an open screen of the same name, along with its state.
  function pushScreen<Name extends keyof RootParamList>(
    name: Name,
    params?: RootParamList[Name],
  ) {
    navigation.dispatch(StackActions.push(name, params));
  }

  return ({ id, category, resourceId }: NotificationLink) => {
    void markRead({ notificationId: id });
    if (category === "transaction" && resourceId) {
      pushScreen("Transaction", { transactionId: resourceId });
    } else if (category === "instruction" && resourceId) {
      pushScreen("Instruction", { instructionId: resourceId });
    } else if (category === "instruction") {
      pushScreen("ComingUp");
    } else if (category === "price_alert" && resourceId) {
      pushScreen("PriceAlert", { alertId: resourceId });
    } else if (category === "remittance" && resourceId) {
      pushScreen("RemittanceTransfer", { transferId: resourceId });
    } else if (category === "loan" && resourceId) {
      pushScreen("Loan", { loanId: resourceId });
    } else if (category === "support" && resourceId) {
      pushScreen("Ticket", { ticketId: resourceId });
    } else if (category === "identity") {
      pushScreen("Identity");
    } else if (category === "security") {
      pushScreen("Settings");
    } else {
      pushScreen("Notifications");
    }
  };
}

import { useMarkNotificationReadMutation } from "@canji/api-client";

import { useAppNavigation } from "@/hooks/useAppNavigation";

type NotificationLink = {
  id: string;
  /** A newer server can send a category that this build does not know. */
  category: string;
  resourceId?: string | null;
};

/** Returns a function that marks a notification as read and opens what it is about. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const [markRead] = useMarkNotificationReadMutation();

  return ({ id, category, resourceId }: NotificationLink) => {
    void markRead({ notificationId: id });
    if (category === "transaction" && resourceId) {
      navigation.navigate("Transaction", { transactionId: resourceId });
    } else if (category === "remittance" && resourceId) {
      navigation.navigate("RemittanceTransfer", { transferId: resourceId });
    } else if (category === "loan" && resourceId) {
      navigation.navigate("Loan", { loanId: resourceId });
    } else if (category === "support" && resourceId) {
      navigation.navigate("Ticket", { ticketId: resourceId });
    } else if (category === "identity") {
      navigation.navigate("Identity");
    } else if (category === "security") {
      navigation.navigate("Settings");
    } else {
      navigation.navigate("Notifications");
    }
  };
}

import { useMarkNotificationReadMutation } from "@canji/api-client";

import { useOpenLink } from "@/hooks/useOpenLink";
import { getNotificationRoute } from "@/routes/links";

type NotificationLink = {
  id: string;
  category: string;
  resourceId?: string | null;
};

/** Returns a function that marks a notification as read and opens what it is about. */
export function useOpenNotification() {
  const openLink = useOpenLink();
  const [markRead] = useMarkNotificationReadMutation();

  return ({ id, category, resourceId }: NotificationLink) => {
    void markRead({ notificationId: id });
    openLink(getNotificationRoute(category, resourceId));
  };
}

import {
  pagedLists,
  useGetUnreadCountQuery,
  useMarkAllNotificationsReadMutation,
} from "@canji/api-client";

import { DayHeading } from "@/components/DayHeading";
import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { TextButton } from "@/components/TextButton";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/routes";
import { describeError } from "@/utils/describeError";

import { NotificationRow } from "./NotificationRow";
import { useOpenNotification } from "./useOpenNotification";

export function NotificationsScreen({
  navigation,
}: ScreenProps<"Notifications">) {
  const query = pagedLists.notifications.useInfiniteQuery();
  const openNotification = useOpenNotification();

  return (
    <Screen
      title="Notifications"
      scrolls={false}
      headerAction={<MarkAllReadButton />}
    >
      <PagedList
        query={query}
        subject="your notifications"
        renderItem={(notification, previousNotification) => (
          <>
            <DayHeading
              item={notification}
              previousItem={previousNotification}
            />
            <NotificationRow
              notification={notification}
              onPress={() => openNotification(notification)}
            />
          </>
        )}
        emptyState={
          <EmptyState
            symbol="bell"
            title="No notifications yet"
            message="We’ll tell you here when money arrives, a payment finishes or support replies."
            action={{
              label: "Choose your alerts",
              onPress: () => navigation.navigate("NotificationSettings"),
            }}
          />
        }
      />
    </Screen>
  );
}

function MarkAllReadButton() {
  const showToast = useToast();
  const isOnline = useIsOnline();
  const unreadCount = useGetUnreadCountQuery().data?.unreadCount;
  const [markAllRead, { isLoading }] = useMarkAllNotificationsReadMutation();

  async function handlePress() {
    const { error } = await markAllRead();
    showToast(error ? describeError(error) : "All marked as read");
  }

  return unreadCount ? (
    <TextButton
      label="Read all"
      disabled={isLoading || !isOnline}
      onPress={handlePress}
    />
  ) : null;
}

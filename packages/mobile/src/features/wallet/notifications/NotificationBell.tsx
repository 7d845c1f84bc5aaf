import { useGetUnreadCountQuery } from "@canji/api-client";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";
import { brandColors, radii } from "@/theme";

const POLL_INTERVAL_MS = 60_000;

export function NotificationBell() {
  const navigation = useAppNavigation();
  const { data } = useGetUnreadCountQuery(
    undefined,
    useFallbackPolling(POLL_INTERVAL_MS),
  );
  const unreadCount = data?.unreadCount ?? 0;

  return (
    <View>
      <IconButton
        icon="bell"
        label={
          unreadCount > 0
            ? `Notifications, ${unreadCount} unread`
            : "Notifications"
        }
        color="white"
        background="headerRaised"
        onPress={() => navigation.navigate("Notifications")}
      />
      {unreadCount > 0 && <View style={styles.unreadDot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  unreadDot: {
    position: "absolute",
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: brandColors.header,
    backgroundColor: brandColors.accent,
    pointerEvents: "none",
  },
});

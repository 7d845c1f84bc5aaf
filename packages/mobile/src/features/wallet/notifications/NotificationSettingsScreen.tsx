import {
  useListNotificationPreferencesQuery,
  useUpdateNotificationPreferenceMutation,
  type NotificationPreference,
} from "@canji/api-client";
import { Linking } from "react-native";

import { Banner, ErrorBanner, OfflineBanner } from "@/components/Banner";
import { MenuGroup, ToggleRow } from "@/components/Menu";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useAppSelector } from "@/store/hooks";

import { describeCategory } from "./categories";
import { useRequestPushPermission } from "./useRequestPushPermission";

export function NotificationSettingsScreen() {
  const query = useListNotificationPreferencesQuery();

  return (
    <Screen title="Notifications" onRefresh={query.refetch}>
      <OfflineBanner message="Reconnect to change your choices." />
      <PermissionBanner />
      <QueryView query={query} subject="your choices">
        {({ items }) => (
          <>
            <Text color="textMuted">
              Choose what alerts your phone. The bell on Home still shows
              everything.
            </Text>
            <MenuGroup>
              {items.map((preference) => (
                // The key discards a row's pending choice once the server's value changes.
                <PreferenceRow
                  key={`${preference.category}:${preference.isPushEnabled}`}
                  {...preference}
                />
              ))}
            </MenuGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PreferenceRow({
  category,
  isPushEnabled,
  isRequired,
}: NotificationPreference) {
  const isOnline = useIsOnline();
  const [updatePreference, { error, originalArgs }] =
    useUpdateNotificationPreferenceMutation();
  const pendingChoice = error
    ? undefined
    : originalArgs?.notificationPreferenceRequest.isPushEnabled;

  return (
    <>
      <ToggleRow
        {...describeCategory(category)}
        value={pendingChoice ?? isPushEnabled}
        disabled={isRequired || !isOnline}
        onChange={(value) =>
          updatePreference({
            category,
            notificationPreferenceRequest: { isPushEnabled: value },
          })
        }
      />
      <ErrorBanner error={error} />
    </>
  );
}

function PermissionBanner() {
  const permission = useAppSelector((state) => state.push.permission);
  const requestPermission = useRequestPushPermission();

  if (permission === null || permission === "granted") {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell"
      title="Alerts are off on this phone."
      message="Turn them on to know as soon as your money moves."
      action={
        permission === "blocked"
          ? {
              label: "Open phone settings",
              onPress: () => Linking.openSettings(),
            }
          : { label: "Turn on alerts", onPress: requestPermission }
      }
    />
  );
}

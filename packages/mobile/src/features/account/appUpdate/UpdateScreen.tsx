import {
  useGetSupportContactQuery,
  type AppVersionResponse,
} from "@canji/api-client";
import { useState } from "react";
import { Linking, Platform } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DetailList, DetailRow } from "@/components/DetailList";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useServices } from "@/hooks/useServices";

const TITLE = "Update Canji";

export function UpdateScreen({
  requirement,
}: {
  requirement: AppVersionResponse;
}) {
  const { appVersion } = useServices();
  const supportEmail = useGetSupportContactQuery().data?.email;
  const [hasLinkFailed, setHasLinkFailed] = useState(false);
  const store =
    Platform.OS === "ios"
      ? { name: "the App Store", url: requirement.appStoreUrl }
      : { name: "Google Play", url: requirement.playStoreUrl };
  useAnnouncement(TITLE);

  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          {hasLinkFailed && (
            <Banner
              tone="warning"
              message={`We couldn’t open ${store.name}. Open it yourself and search for Canji.`}
            />
          )}
          <Button
            label={`Open ${store.name}`}
            onPress={() =>
              Linking.openURL(store.url).catch(() => setHasLinkFailed(true))
            }
          />
        </>
      }
    >
      <EmptyState
        symbol="update"
        title={TITLE}
        message="This version is too old to use. Your money is safe, and everything will be here after you update."
      >
        <DetailList>
          <DetailRow label="Your version" value={appVersion} />
          <DetailRow
            label="You need"
            value={`${requirement.minimumVersion} or newer`}
          />
          {supportEmail !== undefined && (
            <DetailRow
              label="Help"
              value={supportEmail}
              copyText={supportEmail}
            />
          )}
        </DetailList>
      </EmptyState>
    </Screen>
  );
}

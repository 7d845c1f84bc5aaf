import { useResetPinMutation, type PinResetResponse } from "@canji/api-client";
import { useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenIntro } from "@/components/ScreenIntro";
import { CodeEntry } from "@/features/codes/CodeEntry";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/navigation/routes";
import { formatDateTime, formatTime } from "@/utils/formatDate";
import { formatPhone } from "@/utils/phone";

import { NewPinEntry } from "./NewPinEntry";

/** The steps share one screen, which keeps the new PIN out of the navigation state. */
export function ResetPinScreen({ navigation, route }: ScreenProps<"ResetPin">) {
  const { delivery } = route.params;
  const { phone } = useProfile();
  const [newPin, setNewPin] = useState<string>();
  const [resetPin, { data: result }] = useResetPinMutation();

  if (result) {
    return <ResetPinResult {...result} onDone={() => navigation.goBack()} />;
  }
  if (newPin === undefined) {
    return (
      <NewPinEntry
        header={{ title: "Forgotten PIN" }}
        title="Choose a new PIN"
        message="Your SMS code is on its way."
        onSubmit={setNewPin}
      />
    );
  }
  return (
    <Screen title="Forgotten PIN">
      <ScreenIntro
        title="Check your phone"
        message={`To save your new PIN, enter the ${delivery.digitCount} digits we sent to ${formatPhone(phone)}.`}
      />
      <CodeEntry
        initialDelivery={delivery}
        onSubmit={(attempt) =>
          resetPin({ pinResetRequest: { ...attempt, newPin } }).unwrap()
        }
      />
    </Screen>
  );
}

function ResetPinResult({
  lockedUntil,
  reviewEndsAt,
  onDone,
}: PinResetResponse & { onDone: () => void }) {
  const title = "Your new PIN is set";
  useAnnouncement(title);
  return (
    <Screen
      hasHeader={false}
      gap="sm"
      footer={<Button label="Done" onPress={onDone} />}
    >
      <EmptyState
        symbol="success"
        title={title}
        message="We’ve signed out your other devices."
      />
      {lockedUntil && (
        <Banner
          tone="warning"
          icon="lock"
          message={`After too many wrong PINs, payments stay paused until ${formatTime(lockedUntil)}.`}
        />
      )}
      <Banner
        tone="info"
        icon="shield"
        message={`To keep your money safe, we’ll review payments out of your wallet until ${formatDateTime(reviewEndsAt)}.`}
      />
    </Screen>
  );
}

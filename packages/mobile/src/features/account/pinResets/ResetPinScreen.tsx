import {
  hasErrorCode,
  useGetProfileQuery,
  useResetPinMutation,
  type PinResetRequest,
  type PinResetResponse,
} from "@canji/api-client";
import { useState } from "react";

import { Banner } from "@/components/Banner";
import { OutcomeScreen } from "@/components/OutcomeScreen";
import { VStack } from "@/components/Stack";
import { CodeStep } from "@/features/account/codes/CodeStep";
import { NewPinEntry } from "@/features/account/pins/NewPinEntry";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";
import { formatDateTime, formatTime } from "@/utils/formatDate";
import { formatPhone } from "@/utils/phone";

/** The steps share one screen, which keeps the new PIN out of the navigation state. */
export function ResetPinScreen({ route }: ScreenProps<"ResetPin">) {
  const { phone, pinLockedUntil, contactsLockedUntil } = useProfile();
  const [previousContactsLock] = useState(contactsLockedUntil);
  const [delivery, setDelivery] = useState(route.params.delivery);
  const [newPin, setNewPin] = useState<string>();
  const [resetPin, { data: result }] = useResetPinMutation();
  const { refetch: refetchProfile } = useGetProfileQuery();

  async function submitReset(pinResetRequest: PinResetRequest) {
    try {
      await resetPin({ pinResetRequest }).unwrap();
    } catch (error) {
      // An earlier attempt whose reply was lost may have used the code.
      if (hasErrorCode(error, "code_expired")) {
        await refetchProfile();
      }
      throw error;
    }
  }

  if (result) {
    return <ResetPinResult {...result} />;
  }
  // Only a reset moves this time, and one on another device would have ended this session.
  if (contactsLockedUntil && contactsLockedUntil !== previousContactsLock) {
    return (
      <ResetPinResult
        lockedUntil={pinLockedUntil}
        reviewEndsAt={contactsLockedUntil}
      />
    );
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
    <CodeStep
      header={{ title: "Forgotten PIN" }}
      channel="sms"
      message={`To save your new PIN, enter the ${delivery.digitCount} digits we sent to ${formatPhone(phone)}.`}
      initialDelivery={delivery}
      onResend={setDelivery}
      onSubmit={(attempt) => submitReset({ ...attempt, newPin })}
      getErrorAction={(error) =>
        hasErrorCode(error, "pin_unchanged")
          ? { label: "Choose another PIN", onPress: () => setNewPin(undefined) }
          : undefined
      }
    />
  );
}

function ResetPinResult({ lockedUntil, reviewEndsAt }: PinResetResponse) {
  return (
    <OutcomeScreen
      symbol="success"
      title="Your new PIN is set"
      message="We’ve signed out your other devices."
    >
      <VStack gap="sm">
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
          message={`To keep your money safe, we’ll review payments out of your wallet until ${formatDateTime(reviewEndsAt)}. Your e-mail and number can’t change before then.`}
        />
      </VStack>
    </OutcomeScreen>
  );
}

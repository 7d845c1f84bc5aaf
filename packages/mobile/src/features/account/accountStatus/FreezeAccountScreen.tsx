import {
  useFreezeAccountMutation,
  useListPasskeysQuery,
} from "@canji/api-client";
import { useState } from "react";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { EmptyState } from "@/components/EmptyState";
import { IconList, type IconListItem } from "@/components/IconList";
import { Screen } from "@/components/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";

const ACTIVE_INTRO = {
  title: "Worried about your account?",
  message: "If someone has your PIN or one of your devices, freeze it now.",
};

const FROZEN_INTRO = {
  title: "Your account is frozen",
  message: "No new payment can leave your wallet.",
};

const EFFECTS: IconListItem[] = [
  {
    icon: "lock",
    tone: "danger",
    title: "Payments stop",
    subtitle: "Including trades and withdrawals",
  },
  {
    icon: "shield",
    tone: "warning",
    title: "Your details are locked",
    subtitle: "No new PIN, e-mail or number",
  },
  {
    icon: "arrowDown",
    tone: "success",
    title: "Money still arrives",
    subtitle: "And you can still repay a loan",
  },
  {
    icon: "messageCircle",
    tone: "info",
    title: "Only we can unfreeze it",
    subtitle: "Write to support when you’re ready",
  },
];

export function FreezeAccountScreen({
  navigation,
}: ScreenProps<"FreezeAccount">) {
  const isOnline = useIsOnline();
  const isFrozen = useProfile().status === "frozen";
  const [freezeAccount, { isLoading, error }] = useFreezeAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title="Freeze my account"
      footer={
        isFrozen ? (
          <Button
            label="Contact support"
            onPress={() =>
              navigation.navigate("NewTicket", {
                subject: "Unfreeze my account",
              })
            }
          />
        ) : (
          <Button
            label="Freeze account"
            variant="danger"
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <OfflineBanner message="Reconnect to continue." />
      {isFrozen && <OtherPasskeysBanner />}
      <EmptyState symbol="lock" {...(isFrozen ? FROZEN_INTRO : ACTIVE_INTRO)}>
        <IconList items={EFFECTS} />
      </EmptyState>
      <ConfirmActionSheet
        isOpen={isConfirming && !isFrozen}
        title="Freeze your account?"
        message="Your other devices will be signed out, and you won’t be able to spend until support unfreezes it. Payments already sent to a bank or network will still finish."
        confirmLabel="Yes, freeze it"
        isLoading={isLoading}
        error={error}
        onConfirm={() => freezeAccount()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function OtherPasskeysBanner() {
  const navigation = useAppNavigation();
  const { data } = useListPasskeysQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const passkeyIds = (data?.items ?? [])
    .filter(({ isOnOtherDevice }) => isOnOtherDevice)
    .map(({ id }) => id);

  return (
    passkeyIds.length > 0 && (
      <Banner
        tone="danger"
        icon="shield"
        title="Lost a device?"
        message="It can still sign in with its passkey."
        action={{
          label: "Remove its passkeys",
          onPress: () => navigation.navigate("LostDevice", { passkeyIds }),
        }}
      />
    )
  );
}

import { useFreezeAccountMutation } from "@canji/api-client";
import { useState } from "react";

import { IconBadge } from "@/components/Badge";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { MenuGroup } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/navigation/routes";

const ACTIVE_INTRO = {
  title: "Worried about your account?",
  message: "If someone has your PIN or one of your devices, freeze it now.",
};

const FROZEN_INTRO = {
  title: "Your account is frozen",
  message: "No new payment can leave your wallet.",
};

const EFFECTS = [
  {
    icon: "lock",
    tone: "danger",
    title: "Payments stop",
    subtitle: "Including trades and withdrawals",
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
] as const;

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
            onPress={() => navigation.navigate("NewTicket")}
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
      <EmptyState symbol="lock" {...(isFrozen ? FROZEN_INTRO : ACTIVE_INTRO)}>
        <MenuGroup>
          {EFFECTS.map(({ icon, tone, ...labels }) => (
            <ListRow
              key={icon}
              {...labels}
              subtitleLineCount={2}
              leading={<IconBadge icon={icon} tone={tone} />}
            />
          ))}
        </MenuGroup>
      </EmptyState>
      <OfflineBanner message="Reconnect to continue." />
      <ConfirmActionSheet
        isOpen={isConfirming && !isFrozen}
        title="Freeze your account?"
        message="You won’t be able to spend until support unfreezes it. Payments already sent to a bank or network will still finish."
        confirmLabel="Yes, freeze it"
        isLoading={isLoading}
        error={error}
        onConfirm={() => freezeAccount()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

import type { SessionResponse } from "@canji/api-client";
import { useState } from "react";

import { IconBadge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { MenuGroup } from "@/components/Menu";
import { Section } from "@/components/Section";
import { StatusTag } from "@/components/StatusTag";
import { TextButton } from "@/components/TextButton";
import { formatDate } from "@/utils/formatDate";

import { SignOutDeviceSheet, type SignOutTarget } from "./SignOutDeviceSheet";

export function SessionSection({ items }: { items: SessionResponse[] }) {
  // The target outlives the sheet, so its text does not change during the closing animation.
  const [target, setTarget] = useState<SignOutTarget>("others");
  const [isConfirming, setIsConfirming] = useState(false);
  const sessions = [...items].sort(
    (left, right) => Number(right.isCurrent) - Number(left.isCurrent),
  );

  function openConfirmation(nextTarget: SignOutTarget) {
    setTarget(nextTarget);
    setIsConfirming(true);
  }

  return (
    <Section
      title="Devices"
      action={
        items.length > 1
          ? {
              label: "Sign out others",
              onPress: () => openConfirmation("others"),
            }
          : undefined
      }
    >
      <MenuGroup>
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            onSignOut={() => openConfirmation(session)}
          />
        ))}
      </MenuGroup>
      <SignOutDeviceSheet
        isOpen={isConfirming}
        target={target}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}

function SessionRow({
  session,
  onSignOut,
}: {
  session: SessionResponse;
  onSignOut: () => void;
}) {
  return (
    <ListRow
      leading={<IconBadge icon="smartphone" />}
      title={session.deviceName}
      subtitle={`Last used ${formatDate(session.lastUsedAt)}`}
      subtitleLineCount={2}
      trailing={
        session.isCurrent ? (
          <StatusTag label="This phone" tone="success" />
        ) : (
          <TextButton
            label="Sign out"
            accessibilityLabel={`Sign out ${session.deviceName}`}
            color="danger"
            onPress={onSignOut}
          />
        )
      }
    />
  );
}

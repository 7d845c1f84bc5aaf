import {
  useRevokeOtherSessionsMutation,
  useRevokeSessionMutation,
  type SessionResponse,
} from "@canji/api-client";
import { useState } from "react";

import { IconBadge } from "@/components/Badge";
import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { ListRow } from "@/components/ListRow";
import { MenuGroup } from "@/components/Menu";
import { Section } from "@/components/Section";
import { StatusTag } from "@/components/StatusTag";
import { TextButton } from "@/components/TextButton";
import { useSubmission } from "@/hooks/useSubmission";
import { formatDate, formatDateTime } from "@/utils/formatDate";

export function SessionSection({ items }: { items: SessionResponse[] }) {
  // The target outlives the sheet, so its text does not change during the closing animation.
  const [target, setTarget] = useState<SessionResponse | "others">("others");
  const [isConfirming, setIsConfirming] = useState(false);
  const [revokeSession] = useRevokeSessionMutation();
  const [revokeOtherSessions] = useRevokeOtherSessionsMutation();
  const { submitAction, isSubmitting, error, clearError } = useSubmission(
    async () => {
      await (
        target === "others"
          ? revokeOtherSessions({})
          : revokeSession({ sessionId: target.id })
      ).unwrap();
      setIsConfirming(false);
    },
  );
  const sessions = [...items].sort(
    (left, right) => Number(right.isCurrent) - Number(left.isCurrent),
  );

  function openConfirmation(nextTarget: typeof target) {
    clearError();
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
      <ConfirmActionSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={
          target === "others"
            ? "Sign out your other devices?"
            : "Sign out that device?"
        }
        message={
          target === "others"
            ? "Only this phone will stay signed in."
            : `${target.deviceName} signed in on ${formatDateTime(target.createdAt)}. If that wasn’t you, change your PIN too.`
        }
        confirmLabel="Sign out"
        isLoading={isSubmitting}
        error={error}
        onConfirm={submitAction}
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
      subtitle={`Signed in ${formatDate(session.createdAt)}`}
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

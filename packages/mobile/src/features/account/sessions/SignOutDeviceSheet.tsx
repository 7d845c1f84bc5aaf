import {
  useListPasskeysQuery,
  useRevokeOtherSessionsMutation,
  useRevokeSessionMutation,
  type PasskeyResponse,
  type SessionResponse,
} from "@canji/api-client";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSubmission } from "@/hooks/useSubmission";
import { formatDateTime } from "@/utils/formatDate";

export type SignOutTarget = SessionResponse | "others";

type SignOutChoiceProps = {
  target: SignOutTarget;
  onClose: () => void;
  onLostDevice: (passkeyIds: string[]) => void;
};

export function SignOutDeviceSheet({
  isOpen,
  target,
  onClose,
}: Omit<SignOutChoiceProps, "onLostDevice"> & { isOpen: boolean }) {
  const navigation = useAppNavigation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={
        target === "others" ? "Is any of them lost?" : "Is that device lost?"
      }
    >
      <Text color="textMuted">
        {target === "others"
          ? "Either way, only this phone will stay signed in."
          : `${target.deviceName} signed in on ${formatDateTime(target.createdAt)}. Either way, we’ll sign it out.`}
      </Text>
      <SignOutChoice
        target={target}
        onClose={onClose}
        onLostDevice={(passkeyIds) =>
          navigation.navigate("LostDevice", { passkeyIds })
        }
      />
    </Sheet>
  );
}

/** The buttons mount with the sheet's content, so each opening starts without an error. */
function SignOutChoice({ target, onClose, onLostDevice }: SignOutChoiceProps) {
  const { refetch: refetchPasskeys } = useListPasskeysQuery();
  const [revokeSession] = useRevokeSessionMutation();
  const [revokeOtherSessions] = useRevokeOtherSessionsMutation();

  function isOnTarget({ isOnOtherDevice, sessionIds }: PasskeyResponse) {
    return target === "others"
      ? isOnOtherDevice
      : sessionIds.includes(target.id);
  }

  async function signOutTarget(options: { isLost: boolean }) {
    await (
      target === "others"
        ? revokeOtherSessions(options)
        : revokeSession({ ...options, sessionId: target.id })
    ).unwrap();
    onClose();
  }

  const plainSignOut = useSubmission(() => signOutTarget({ isLost: false }));
  const lostSignOut = useSubmission(async () => {
    // A passkey names a session only until that session ends.
    const { items } = await refetchPasskeys().unwrap();
    await signOutTarget({ isLost: true });
    onLostDevice(items.filter(isOnTarget).map(({ id }) => id));
  });

  return (
    <>
      <ErrorBanner error={lostSignOut.error ?? plainSignOut.error} />
      <Button
        label="Yes, lost or stolen"
        variant="danger"
        disabled={plainSignOut.isSubmitting}
        isLoading={lostSignOut.isSubmitting}
        onPress={lostSignOut.submitAction}
      />
      <Button
        label="No, just sign out"
        variant="secondary"
        disabled={lostSignOut.isSubmitting}
        isLoading={plainSignOut.isSubmitting}
        onPress={plainSignOut.submitAction}
      />
    </>
  );
}

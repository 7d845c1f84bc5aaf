import {
  useRemovePasskeyMutation,
  type PasskeyResponse,
} from "@canji/api-client";
import { useState } from "react";

import { IconBadge } from "@/components/Badge";
import { InlineEmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { MenuGroup } from "@/components/Menu";
import { Section } from "@/components/Section";
import { PinPromptSheet } from "@/features/account/pins/PinPromptSheet";
import { useProfile } from "@/hooks/useProfile";
import { useToast } from "@/hooks/useToast";
import { describeError } from "@/utils/describeError";

import { PasskeyRow } from "./PasskeyRow";
import { usePasskeyCreation } from "./usePasskeyCreation";

export function PasskeySection({ items }: { items: PasskeyResponse[] }) {
  const { status } = useProfile();
  const showToast = useToast();
  const [isAdding, setIsAdding] = useState(false);
  const { checkSupport, createPasskey } = usePasskeyCreation();

  async function openPinPrompt() {
    return status === "frozen"
      ? showToast("You can’t add a passkey while your account is frozen.")
      : setIsAdding(await checkSupport());
  }

  async function addPasskey(pin: string) {
    if (await createPasskey({ pin })) {
      showToast("Passkey added");
    }
    setIsAdding(false);
  }

  return (
    <Section title="Passkeys">
      {items.length === 0 ? (
        <InlineEmptyState
          symbol="lock"
          title="No passkey yet"
          message="Sign in and approve trades with your fingerprint, face or screen lock."
          action={{ label: "Add a passkey", onPress: openPinPrompt }}
        />
      ) : (
        <MenuGroup>
          {items.map((passkey) => (
            <RemovablePasskeyRow
              key={passkey.id}
              passkey={passkey}
              isLast={items.length === 1}
            />
          ))}
          <ListRow
            leading={<IconBadge icon="plus" tone="accent" />}
            title="Add a passkey"
            hasChevron
            onPress={openPinPrompt}
          />
        </MenuGroup>
      )}
      <PinPromptSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        title="Add a passkey"
        message="After your PIN, your phone will ask for your fingerprint, face or screen lock."
        onSubmit={addPasskey}
      />
    </Section>
  );
}

function RemovablePasskeyRow({
  passkey,
  isLast,
}: {
  passkey: PasskeyResponse;
  isLast: boolean;
}) {
  const { id, deviceName } = passkey;
  const { emailVerified } = useProfile();
  const showToast = useToast();
  const [isRemoving, setIsRemoving] = useState(false);
  const [removePasskey] = useRemovePasskeyMutation();

  function openPinPrompt() {
    return isLast && !emailVerified
      ? showToast(describeError({ code: "last_sign_in_method", details: {} }))
      : setIsRemoving(true);
  }

  async function submitRemoval(pin: string) {
    await removePasskey({ passkeyId: id, pinRequest: { pin } }).unwrap();
    setIsRemoving(false);
    showToast("Passkey removed");
  }

  return (
    <>
      <PasskeyRow
        passkey={passkey}
        accessory={
          <IconButton
            icon="trash"
            label={`Remove passkey from ${deviceName}`}
            color="danger"
            background="surfaceRaised"
            onPress={openPinPrompt}
          />
        }
      />
      <PinPromptSheet
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        title="Remove this passkey?"
        message={`The passkey from ${deviceName} will stop working on every device.`}
        onSubmit={submitRemoval}
      />
    </>
  );
}

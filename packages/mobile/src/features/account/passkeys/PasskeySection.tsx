import {
  useCreatePasskeyOptionsMutation,
  useRegisterPasskeyMutation,
  useRemovePasskeyMutation,
  type PasskeyResponse,
} from "@canji/api-client";
import { useState } from "react";

import { IconBadge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { InlineEmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { MenuGroup } from "@/components/Menu";
import { Section } from "@/components/Section";
import { PinPromptSheet } from "@/features/account/pins/PinPromptSheet";
import { useProfile } from "@/hooks/useProfile";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { getDeviceName } from "@/utils/deviceName";
import { formatDate } from "@/utils/formatDate";
import { joinParts } from "@/utils/formatText";

export function PasskeySection({ items }: { items: PasskeyResponse[] }) {
  const { passkeys } = useServices();
  const showToast = useToast();
  const [isAdding, setIsAdding] = useState(false);
  const [createOptions] = useCreatePasskeyOptionsMutation();
  const [registerPasskey] = useRegisterPasskeyMutation();

  async function openPinPrompt() {
    return (await passkeys.isSupported())
      ? setIsAdding(true)
      : showToast(
          "This phone can’t use passkeys. You can still sign in by e-mail.",
        );
  }

  async function addPasskey(pin: string) {
    const options = await createOptions({
      passkeyOptionsRequest: { pin },
    }).unwrap();
    const attestation = await passkeys.createCredential(options);
    if (attestation) {
      await registerPasskey({
        passkeyRegistration: { attestation, deviceName: getDeviceName() },
      }).unwrap();
    }
    setIsAdding(false);
    showToast(
      attestation
        ? "Passkey added."
        : "No passkey was added. This phone may already have one.",
    );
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
            <PasskeyRow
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

function PasskeyRow({
  passkey,
  isLast,
}: {
  passkey: PasskeyResponse;
  isLast: boolean;
}) {
  const { id, deviceName, createdAt, lastUsedAt } = passkey;
  const { emailVerified } = useProfile();
  const showToast = useToast();
  const [isRemoving, setIsRemoving] = useState(false);
  const [removePasskey] = useRemovePasskeyMutation();

  async function submitRemoval(pin: string) {
    await removePasskey({ passkeyId: id, pinRequest: { pin } }).unwrap();
    setIsRemoving(false);
    showToast("Passkey removed.");
  }

  return (
    <>
      <ListRow
        leading={<IconBadge icon="shield" />}
        title={deviceName}
        subtitle={joinParts(
          `Added ${formatDate(createdAt)}`,
          lastUsedAt && `Used ${formatDate(lastUsedAt)}`,
        )}
        subtitleLineCount={2}
        accessory={
          <IconButton
            icon="trash"
            label={`Remove passkey from ${deviceName}`}
            color="danger"
            background="surfaceRaised"
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      <PinPromptSheet
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        title="Remove this passkey?"
        message={`The passkey from ${deviceName} will stop working on every device.`}
        onSubmit={submitRemoval}
      >
        {isLast && !emailVerified && (
          <Banner
            tone="warning"
            title="Verify your e-mail first."
            message="It will be your only way to sign in."
          />
        )}
      </PinPromptSheet>
    </>
  );
}

import {
  useRemoveLostPasskeysMutation,
  type PasskeyResponse,
} from "@canji/api-client";
import { useState } from "react";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { MenuGroup } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { PasskeyRow } from "@/features/account/passkeys/PasskeyRow";
import { usePasskeyCreation } from "@/features/account/passkeys/usePasskeyCreation";
import { PinPromptSheet } from "@/features/account/pins/PinPromptSheet";
import { useEmailVerification } from "@/features/account/profile/useEmailVerification";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";

type PasskeyRemovalStepProps = {
  passkeys: PasskeyResponse[];
  hasOtherSignInMethod: boolean;
};

export function PasskeyRemovalStep({
  passkeys,
  hasOtherSignInMethod,
}: PasskeyRemovalStepProps) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { checkSupport, createPasskey } = usePasskeyCreation();
  const [removeLostPasskeys] = useRemoveLostPasskeysMutation();
  const [noun, pronoun] =
    passkeys.length === 1 ? ["passkey", "it"] : ["passkeys", "them"];

  async function submitRemoval(pin: string) {
    const passkeyIds = passkeys.map(({ id }) => id);
    if (
      hasOtherSignInMethod ||
      (await createPasskey({ pin, replacedPasskeyIds: passkeyIds }))
    ) {
      await removeLostPasskeys({
        lostPasskeysRequest: { passkeyIds, pin },
      }).unwrap();
    }
    setIsConfirming(false);
  }

  return (
    <Screen
      title="Lost device"
      footer={
        hasOtherSignInMethod ? (
          <Button
            label={`Remove ${noun}`}
            variant="danger"
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        ) : (
          <SignInMethodButtons
            onReplace={async () => setIsConfirming(await checkSupport())}
          />
        )
      }
    >
      <OfflineBanner message="Reconnect to continue." />
      <EmptyState
        symbol="lock"
        title="Keep it signed out"
        message={`A lost device can sign back in with the ${noun} made or used on it.`}
      >
        <VStack gap="md">
          <MenuGroup>
            {passkeys.map((passkey) => (
              <PasskeyRow key={passkey.id} passkey={passkey} />
            ))}
          </MenuGroup>
          {hasOtherSignInMethod ? (
            <Banner
              tone="info"
              message={`Passkeys sync, so this phone may lose ${pronoun} too. You’ll still be able to sign in.`}
            />
          ) : (
            <Banner
              tone="warning"
              title="First, keep a way in."
              message={`Passkeys sync, so this phone may lose ${pronoun} too, and you have no verified e-mail.`}
            />
          )}
        </VStack>
      </EmptyState>
      <PinPromptSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={hasOtherSignInMethod ? `Remove ${noun}` : `Replace ${noun}`}
        message={`Any other device that has used ${pronoun} will be signed out.`}
        onSubmit={submitRemoval}
      />
    </Screen>
  );
}

/** A frozen account cannot add a passkey, but support can remove the lost ones. */
function SignInMethodButtons({ onReplace }: { onReplace: () => unknown }) {
  const navigation = useAppNavigation();
  const isFrozen = useProfile().status === "frozen";
  const emailButtonProps = useEmailVerification();

  return (
    <>
      <Button icon="email" {...emailButtonProps} />
      {isFrozen ? (
        <Button
          label="Ask support instead"
          variant="secondary"
          onPress={() =>
            navigation.navigate("NewTicket", { subject: "I lost a device" })
          }
        />
      ) : (
        <Button
          label="Make a new passkey"
          icon="shield"
          variant="secondary"
          disabled={emailButtonProps.disabled}
          onPress={onReplace}
        />
      )}
    </>
  );
}

import {
  useCreatePinResetPasskeyOptionsMutation,
  useSendPinResetEmailCodeMutation,
  useStartPinResetWithPasskeyMutation,
  type PasskeyAssertion,
} from "@canji/api-client";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { IconList, type IconListItem } from "@/components/IconList";
import { Screen } from "@/components/Screen";
import { ScreenIntro } from "@/components/ScreenIntro";
import { VStack } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";
import { PasskeyPromptButton } from "@/features/account/passkeys/PasskeyPromptButton";
import { useCanUsePasskey } from "@/features/account/passkeys/useCanUsePasskey";
import { RestrictionScreen } from "@/features/account/restrictions/RestrictionScreen";
import { useChangeRestriction } from "@/features/account/restrictions/useChangeRestriction";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";
import { CoinIllustration } from "@/svgs/CoinIllustration";
import { formatPhone } from "@/utils/phone";

export function ForgotPinScreen({ navigation }: ScreenProps<"ForgotPin">) {
  const { email, phone } = useProfile();
  const restriction = useChangeRestriction("pinReset");
  const isOnline = useIsOnline();
  const isCompact = useIsCompactHeight();
  // Without an e-mail address a passkey is the only method, so its button must explain a failure.
  const offersPasskey = useCanUsePasskey() || email === null;
  const [createOptions] = useCreatePinResetPasskeyOptionsMutation();
  const [startWithPasskey] = useStartPinResetWithPasskeyMutation();
  const [sendEmailCode, { isLoading, error }] =
    useSendPinResetEmailCodeMutation();

  async function submitAssertion(passkeyAssertion: PasskeyAssertion) {
    const delivery = await startWithPasskey({ passkeyAssertion }).unwrap();
    navigation.replace("ResetPin", { delivery });
  }

  async function requestEmailCode() {
    const { data: delivery } = await sendEmailCode();
    if (delivery) {
      navigation.replace("ResetPinEmailCode", { delivery });
    }
  }

  if (restriction) {
    return (
      <RestrictionScreen title="Forgotten PIN" restriction={restriction} />
    );
  }
  return (
    <Screen
      title="Forgotten PIN"
      footer={
        <>
          <OfflineBanner message="Reconnect to continue." />
          <ErrorBanner error={error} />
          {offersPasskey && (
            <PasskeyPromptButton
              label="Use passkey"
              loadOptions={() => createOptions().unwrap()}
              onAssertion={submitAssertion}
            />
          )}
          {email !== null && (
            <Button
              label="E-mail me a code"
              icon="email"
              variant={offersPasskey ? "secondary" : "primary"}
              disabled={!isOnline}
              isLoading={isLoading}
              onPress={requestEmailCode}
            />
          )}
        </>
      }
    >
      <VStack align="center" gap="md">
        {!isCompact && <CoinIllustration symbol="lock" />}
        <ScreenIntro
          title="Reset your PIN"
          message="This signs out your other devices."
          align="center"
        />
      </VStack>
      <IconList items={listSteps(phone, offersPasskey)} />
      <TextButton
        label="Can’t do this? Contact support"
        onPress={() =>
          navigation.navigate("NewTicket", { subject: "I can’t reset my PIN" })
        }
      />
    </Screen>
  );
}

function listSteps(phone: string, offersPasskey: boolean): IconListItem[] {
  return [
    {
      icon: "shield",
      title: "Confirm it’s you",
      subtitle: offersPasskey
        ? "With a passkey or an e-mail code"
        : "With an e-mail code",
    },
    {
      icon: "keypad",
      title: "Choose a new PIN",
      subtitle: "The old one stops working",
    },
    {
      icon: "smartphone",
      title: "Enter an SMS code",
      subtitle: `We’ll text ${formatPhone(phone)}`,
    },
  ];
}

import {
  useCreatePinResetPasskeyOptionsMutation,
  useSendPinResetEmailCodeMutation,
  useStartPinResetWithPasskeyMutation,
  type PasskeyAssertion,
} from "@canji/api-client";

import { IconBadge } from "@/components/Badge";
import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { MenuGroup } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { ScreenIntro } from "@/components/ScreenIntro";
import { Column } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";
import { PasskeyPromptButton } from "@/features/passkeys/PasskeyPromptButton";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/navigation/routes";
import { CoinIllustration } from "@/svgs/CoinIllustration";
import { formatPhone } from "@/utils/phone";

export function ForgotPinScreen({ navigation }: ScreenProps<"ForgotPin">) {
  const { email, phone } = useProfile();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactHeight();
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

  return (
    <Screen
      title="Forgotten PIN"
      footer={
        <>
          <OfflineBanner message="Reconnect to reset your PIN." />
          <ErrorBanner error={error} />
          <PasskeyPromptButton
            label="Use passkey"
            loadOptions={() => createOptions().unwrap()}
            onAssertion={submitAssertion}
          />
          {email !== null && (
            <Button
              label="E-mail me a code"
              icon="email"
              variant="secondary"
              disabled={!isOnline}
              isLoading={isLoading}
              onPress={requestEmailCode}
            />
          )}
        </>
      }
    >
      <Column align="center" gap="md">
        {!isCompact && <CoinIllustration symbol="lock" />}
        <ScreenIntro
          title="Reset your PIN"
          message="It takes three steps, and signs out your other devices."
          align="center"
        />
      </Column>
      <MenuGroup>
        <ListRow
          leading={<IconBadge icon="shield" />}
          title="Confirm it’s you"
          subtitle="With a passkey or an e-mail code"
          subtitleLineCount={2}
        />
        <ListRow
          leading={<IconBadge icon="keypad" />}
          title="Choose a new PIN"
          subtitle="The old one stops working"
          subtitleLineCount={2}
        />
        <ListRow
          leading={<IconBadge icon="smartphone" />}
          title="Enter an SMS code"
          subtitle={`Sent to ${formatPhone(phone)}`}
          subtitleLineCount={2}
        />
      </MenuGroup>
      <TextButton
        label="Can’t do this? Contact support"
        onPress={() => navigation.navigate("NewTicket")}
      />
    </Screen>
  );
}

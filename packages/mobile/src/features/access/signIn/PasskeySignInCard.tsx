import {
  useCreateSignInPasskeyOptionsMutation,
  useSignInWithPasskeyMutation,
  type PasskeyAssertion,
} from "@canji/api-client";

import { Card } from "@/components/Card";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { PasskeyPromptButton } from "@/features/account/passkeys/PasskeyPromptButton";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useAppDispatch } from "@/store/hooks";
import { signedIn } from "@/store/sessionSlice";
import { getDeviceName } from "@/utils/deviceName";

export function PasskeySignInCard() {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [createOptions] = useCreateSignInPasskeyOptionsMutation();
  const [signIn] = useSignInWithPasskeyMutation();

  async function submitAssertion(passkeyAssertion: PasskeyAssertion) {
    const { accessToken } = await signIn({
      passkeySignInRequest: { passkeyAssertion, deviceName: getDeviceName() },
    }).unwrap();
    dispatch(signedIn(accessToken));
  }

  return (
    <Card background="header" hasMotif gap="lg">
      <VStack gap="xs">
        <Text variant="heading" color="white">
          The quickest way in
        </Text>
        <Text variant="caption" color="onHeaderMuted">
          Your fingerprint, face or screen lock.
        </Text>
      </VStack>
      <PasskeyPromptButton
        label="Sign in with passkey"
        variant={isOnline ? "accent" : "onHeader"}
        loadOptions={() => createOptions().unwrap()}
        onAssertion={submitAssertion}
      />
    </Card>
  );
}

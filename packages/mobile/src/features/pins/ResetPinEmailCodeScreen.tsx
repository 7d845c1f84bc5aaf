import {
  useStartPinResetWithEmailCodeMutation,
  type CodeAttempt,
} from "@canji/api-client";

import { Screen } from "@/components/Screen";
import { ScreenIntro } from "@/components/ScreenIntro";
import { CodeEntry } from "@/features/codes/CodeEntry";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/navigation/routes";

export function ResetPinEmailCodeScreen({
  navigation,
  route,
}: ScreenProps<"ResetPinEmailCode">) {
  const { delivery } = route.params;
  const { email } = useProfile();
  const [startWithEmailCode] = useStartPinResetWithEmailCodeMutation();

  async function submitCode(codeAttempt: CodeAttempt) {
    navigation.replace("ResetPin", {
      delivery: await startWithEmailCode({ codeAttempt }).unwrap(),
    });
  }

  return (
    <Screen title="Forgotten PIN">
      <ScreenIntro
        title="Check your e-mail"
        message={`We sent ${delivery.digitCount} digits to ${email}.`}
      />
      <CodeEntry
        initialDelivery={delivery}
        onSubmit={submitCode}
        secondaryAction={{
          label: "Try another way",
          onPress: () => navigation.replace("ForgotPin"),
        }}
      />
    </Screen>
  );
}

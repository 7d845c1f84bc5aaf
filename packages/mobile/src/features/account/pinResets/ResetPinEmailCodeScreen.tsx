import {
  useStartPinResetWithEmailCodeMutation,
  type CodeAttempt,
} from "@canji/api-client";

import { CodeStep } from "@/features/account/codes/CodeStep";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";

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
    <CodeStep
      header={{ title: "Forgotten PIN" }}
      channel="email"
      message={`We sent ${delivery.digitCount} digits to ${email}.`}
      initialDelivery={delivery}
      onSubmit={submitCode}
      secondaryAction={{
        label: "Try another way",
        onPress: () => navigation.replace("ForgotPin"),
      }}
    />
  );
}

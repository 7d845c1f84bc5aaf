import { useVerifyEmailMutation, type CodeAttempt } from "@canji/api-client";

import { CodeStep } from "@/features/account/codes/CodeStep";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/routes";

export function VerifyEmailScreen({
  navigation,
  route,
}: ScreenProps<"VerifyEmail">) {
  const { email, delivery } = route.params;
  const showToast = useToast();
  const [verifyEmail] = useVerifyEmailMutation();

  async function submitCode(codeAttempt: CodeAttempt) {
    await verifyEmail({ codeAttempt }).unwrap();
    showToast("Your e-mail is verified.");
    navigation.popTo("Profile");
  }

  return (
    <CodeStep
      header={{ title: "Verify e-mail" }}
      channel="email"
      message={`We sent ${delivery.digitCount} digits to ${email}.`}
      initialDelivery={delivery}
      onSubmit={submitCode}
      secondaryAction={{
        label: "Use another address",
        onPress: () => navigation.popTo("ChangeEmail"),
      }}
    />
  );
}

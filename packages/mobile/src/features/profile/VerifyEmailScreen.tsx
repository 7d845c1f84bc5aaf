import { useVerifyEmailMutation, type CodeAttempt } from "@canji/api-client";

import { Screen } from "@/components/Screen";
import { ScreenIntro } from "@/components/ScreenIntro";
import { CodeEntry } from "@/features/codes/CodeEntry";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/navigation/routes";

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
    <Screen title="Verify e-mail">
      <ScreenIntro
        title="Check your e-mail"
        message={`We sent ${delivery.digitCount} digits to ${email}.`}
      />
      <CodeEntry
        initialDelivery={delivery}
        onSubmit={submitCode}
        secondaryAction={{
          label: "Use another address",
          onPress: () => navigation.popTo("ChangeEmail"),
        }}
      />
    </Screen>
  );
}

import { useVerifyEmailMutation } from "@canji/api-client";
import { useEffect } from "react";

import { CodeStep } from "@/features/account/codes/CodeStep";
import { useProfile } from "@/hooks/useProfile";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/routes";

export function VerifyEmailScreen({
  navigation,
  route,
}: ScreenProps<"VerifyEmail">) {
  const { email, delivery } = route.params;
  const showToast = useToast();
  const [verifyEmail] = useVerifyEmailMutation();
  const profile = useProfile();
  // The profile also reports a verification whose reply was lost.
  const isVerified = profile.emailVerified && profile.email === email;

  useEffect(() => {
    if (isVerified) {
      showToast("E-mail verified");
      navigation.goBack();
    }
  }, [isVerified, navigation, showToast]);

  return (
    <CodeStep
      header={{ title: "Verify e-mail" }}
      channel="email"
      message={`We sent ${delivery.digitCount} digits to ${email}.`}
      initialDelivery={delivery}
      onSubmit={(codeAttempt) => verifyEmail({ codeAttempt }).unwrap()}
      secondaryAction={{
        label: "Use another address",
        onPress: () => navigation.replace("ChangeEmail", { email }),
      }}
    />
  );
}

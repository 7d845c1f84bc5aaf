import {
  useSignInWithEmailCodeMutation,
  type CodeAttempt,
} from "@canji/api-client";

import { Screen } from "@/components/Screen";
import { ScreenIntro } from "@/components/ScreenIntro";
import { CodeEntry } from "@/features/codes/CodeEntry";
import { SupportContactLink } from "@/features/support/SupportContactLink";
import type { ScreenProps } from "@/navigation/routes";
import { useAppDispatch } from "@/store/hooks";
import { signedIn } from "@/store/sessionSlice";
import { getDeviceName } from "@/utils/deviceName";

export function SignInEmailCodeScreen({
  navigation,
  route,
}: ScreenProps<"SignInEmailCode">) {
  const { email, delivery } = route.params;
  const dispatch = useAppDispatch();
  const [signIn] = useSignInWithEmailCodeMutation();

  async function submitCode(attempt: CodeAttempt) {
    const result = await signIn({
      signInAttempt: { ...attempt, deviceName: getDeviceName() },
    }).unwrap();
    if ("accessToken" in result) {
      dispatch(signedIn(result.accessToken));
    } else {
      navigation.replace("SignInSmsCode", result);
    }
  }

  return (
    <Screen headerAction={<SupportContactLink label="Help" />}>
      <ScreenIntro
        title="Check your e-mail"
        message={`If ${email} has a Canji account, we’ve sent it ${delivery.digitCount} digits.`}
      />
      <CodeEntry
        initialDelivery={delivery}
        onSubmit={submitCode}
        secondaryAction={{
          label: "Change e-mail",
          onPress: () => navigation.goBack(),
        }}
      />
    </Screen>
  );
}

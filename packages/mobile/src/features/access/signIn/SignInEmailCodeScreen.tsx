import {
  useSignInWithEmailCodeMutation,
  type CodeAttempt,
} from "@canji/api-client";

import { CodeStep } from "@/features/account/codes/CodeStep";
import { useSentCodes } from "@/features/account/codes/useSentCodes";
import { SupportContactLink } from "@/features/wallet/support/SupportContactLink";
import type { ScreenProps } from "@/routes";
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
  const { saveCode } = useSentCodes("signIn");

  async function submitCode(attempt: CodeAttempt) {
    const result = await signIn({
      signInAttempt: { ...attempt, deviceName: getDeviceName() },
    }).unwrap();
    if ("accessToken" in result) {
      dispatch(signedIn(result.accessToken));
    } else {
      saveCode(email, result);
      navigation.replace("SignInSmsCode", result);
    }
  }

  return (
    <CodeStep
      header={{ headerAction: <SupportContactLink label="Help" /> }}
      channel="email"
      message={`We sent ${delivery.digitCount} digits to ${email}, if it has a Canji account.`}
      initialDelivery={delivery}
      onSubmit={submitCode}
      secondaryAction={{
        label: "Change e-mail",
        onPress: () => navigation.goBack(),
      }}
    />
  );
}

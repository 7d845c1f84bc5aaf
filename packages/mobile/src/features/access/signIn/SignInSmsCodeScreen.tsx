import {
  useSignInWithSmsCodeMutation,
  type CodeAttempt,
} from "@canji/api-client";

import { CodeStep } from "@/features/account/codes/CodeStep";
import { SupportContactLink } from "@/features/wallet/support/SupportContactLink";
import type { ScreenProps } from "@/routes";
import { useAppDispatch } from "@/store/hooks";
import { signedIn } from "@/store/sessionSlice";
import { getDeviceName } from "@/utils/deviceName";

export function SignInSmsCodeScreen({ route }: ScreenProps<"SignInSmsCode">) {
  const { delivery, phoneSuffix } = route.params;
  const dispatch = useAppDispatch();
  const [signIn] = useSignInWithSmsCodeMutation();

  async function submitCode(attempt: CodeAttempt) {
    const { accessToken } = await signIn({
      signInAttempt: { ...attempt, deviceName: getDeviceName() },
    }).unwrap();
    dispatch(signedIn(accessToken));
  }

  return (
    <CodeStep
      header={{ headerAction: <SupportContactLink label="Help" /> }}
      channel="sms"
      message={`Your e-mail isn’t verified yet, so we also sent ${delivery.digitCount} digits to your number ending in ${phoneSuffix}.`}
      initialDelivery={delivery}
      onSubmit={submitCode}
    />
  );
}

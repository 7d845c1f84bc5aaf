import { useSendEmailVerificationCodeMutation } from "@canji/api-client";

import { useSentCodes } from "@/features/account/codes/useSentCodes";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";
import { useToast } from "@/hooks/useToast";
import { describeError } from "@/utils/describeError";

/** Returns the props of a button that verifies the e-mail, or adds one if there is none. */
export function useEmailVerification() {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { email } = useProfile();
  const { findValidCode, saveCode } = useSentCodes("emailVerification");
  const [sendCode, { isLoading }] = useSendEmailVerificationCodeMutation();

  async function startVerification() {
    if (email === null) {
      return navigation.navigate("ChangeEmail");
    }
    try {
      const { delivery } =
        findValidCode(email) ??
        saveCode(email, { delivery: await sendCode().unwrap() });
      navigation.navigate("VerifyEmail", { email, delivery });
    } catch (error) {
      showToast(describeError(error));
    }
  }

  return {
    label: email === null ? "Add e-mail" : "Verify e-mail",
    disabled: !isOnline,
    isLoading,
    onPress: startVerification,
  };
}

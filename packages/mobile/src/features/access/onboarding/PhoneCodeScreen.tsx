import {
  hasErrorCode,
  useCancelSignUpMutation,
  useEnsurePhoneCodeMutation,
  useVerifyPhoneMutation,
  type ApiError,
} from "@canji/api-client";
import { useEffect } from "react";

import { ErrorBanner } from "@/components/Banner";
import { Screen } from "@/components/Screen";
import { ScreenIntro } from "@/components/ScreenIntro";
import { Skeleton } from "@/components/Skeleton";
import { TextButton } from "@/components/TextButton";
import { CodeEntry } from "@/features/account/codes/CodeEntry";
import { useSignOut } from "@/features/account/sessions/useSignOut";
import { SupportContactLink } from "@/features/wallet/support/SupportContactLink";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";
import { useAppDispatch } from "@/store/hooks";
import { signInRequested } from "@/store/sessionSlice";
import { sizes } from "@/theme";
import { formatPhone } from "@/utils/phone";

import { StepIndicator } from "./StepIndicator";

export function PhoneCodeScreen({ navigation }: ScreenProps<"PhoneCode">) {
  const { email, phone } = useProfile();
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const [cancelSignUp] = useCancelSignUpMutation();
  const [ensurePhoneCode, codeRequest] = useEnsurePhoneCodeMutation();
  const [verifyPhone] = useVerifyPhoneMutation();
  const delivery = codeRequest.data;
  const changeNumberAction = {
    label: "Change number",
    onPress: () => navigation.navigate("ChangeContacts"),
  };

  async function switchToSignIn() {
    await cancelSignUp();
    signOut();
    dispatch(signInRequested());
  }

  function getErrorAction(error: ApiError) {
    if (hasErrorCode(error, "phone_taken")) {
      return { label: "Go to sign-in", onPress: switchToSignIn };
    }
    return hasErrorCode(error, "email_taken")
      ? { ...changeNumberAction, label: "Change e-mail" }
      : undefined;
  }

  // Repeating the request after a change of contacts also remounts the entry without its error.
  useEffect(() => {
    void ensurePhoneCode();
  }, [email, ensurePhoneCode, phone]);

  return (
    <Screen
      title={<StepIndicator step="code" />}
      headerAction={<SupportContactLink label="Help" />}
      onBack={() => navigation.popTo("OnboardingCurrency")}
    >
      <ScreenIntro
        title="Enter your code"
        message={
          delivery
            ? `We sent ${delivery.digitCount} digits to ${formatPhone(phone)}.`
            : `Your code goes to ${formatPhone(phone)}.`
        }
      />
      {codeRequest.isLoading && <Skeleton height={sizes.row} />}
      {codeRequest.isError && (
        <>
          <ErrorBanner error={codeRequest.error} onRetry={ensurePhoneCode} />
          <TextButton {...changeNumberAction} />
        </>
      )}
      {delivery && (
        <CodeEntry
          key={delivery.codeId}
          initialDelivery={delivery}
          onSubmit={(codeAttempt) => verifyPhone({ codeAttempt }).unwrap()}
          onRestart={ensurePhoneCode}
          secondaryAction={changeNumberAction}
          getErrorAction={getErrorAction}
        />
      )}
    </Screen>
  );
}

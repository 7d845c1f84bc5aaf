import {
  hasErrorCode,
  isOutcomeUnknown,
  toApiError,
  useResendCodeMutation,
  type ApiError,
  type CodeAttempt,
  type CodeDelivery,
} from "@canji/api-client";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState } from "react";

import {
  Banner,
  ErrorBanner,
  OfflineBanner,
  type BannerProps,
} from "@/components/Banner";
import { HStack } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSubmission } from "@/hooks/useSubmission";
import { useToast } from "@/hooks/useToast";

import { CodeInput } from "./CodeInput";
import { ResendButton } from "./ResendButton";

type CodeEntryProps = {
  /** The delivery is read on mount only, because a resend replaces it in local state. */
  initialDelivery: CodeDelivery;
  /** Called with the last digit. Rejects with the API error. */
  onSubmit: (attempt: CodeAttempt) => Promise<unknown>;
  /** Called when the code is too old to resend. The default returns to the previous screen. */
  onRestart?: () => unknown;
  onResend?: (delivery: CodeDelivery) => void;
  secondaryAction?: BannerProps["action"];
  getErrorAction?: (error: ApiError) => BannerProps["action"];
};

export function CodeEntry({
  initialDelivery,
  onSubmit,
  onRestart,
  onResend,
  secondaryAction,
  getErrorAction,
}: CodeEntryProps) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [delivery, setDelivery] = useState(initialDelivery);
  const [digits, setDigits] = useState("");
  const [resendCode, resend] = useResendCodeMutation();
  const { codeId, digitCount } = delivery;
  const { submitAction, isSubmitting, error, clearError } =
    useSubmission(submitCode);

  async function submitCode(code: string) {
    try {
      await onSubmit({ codeId, code });
    } catch (rejection) {
      if (!isOutcomeUnknown(toApiError(rejection))) {
        void notificationAsync(NotificationFeedbackType.Error);
        setDigits("");
      }
      throw rejection;
    }
  }

  function handleChange(code: string) {
    if (isSubmitting) {
      return;
    }
    clearError();
    setDigits(code);
    if (code.length === digitCount) {
      void submitAction(code);
    }
  }

  async function replaceCode() {
    clearError();
    const result = await resendCode({ codeResendRequest: { codeId } });
    if (result.data) {
      setDelivery(result.data);
      onResend?.(result.data);
      setDigits("");
    } else if (hasErrorCode(result.error, "code_expired")) {
      (onRestart ?? leaveScreen)();
    }
  }

  function leaveScreen() {
    showToast("That took too long. Start again to get a new code.");
    navigation.goBack();
  }

  return (
    <>
      <CodeInput
        digitCount={digitCount}
        value={digits}
        onChange={handleChange}
        hasError={hasErrorCode(error, "code_incorrect", "code_expired")}
      />
      <HStack justify="space-between" gap="xl" wraps>
        <ResendButton
          key={codeId}
          delaySeconds={delivery.resendInSeconds}
          isSending={resend.isLoading}
          onPress={replaceCode}
        />
        {secondaryAction && <TextButton {...secondaryAction} />}
      </HStack>
      {isSubmitting && (
        <Banner tone="info" icon="clock" message="Checking your code…" />
      )}
      {error && isOutcomeUnknown(error) ? (
        <Banner
          tone="warning"
          icon="wifiOff"
          title="We didn’t hear back."
          message="Your code may have gone through."
          action={{ label: "Check again", onPress: () => submitAction(digits) }}
        />
      ) : (
        <ErrorBanner
          error={error ?? resend.error}
          action={error && getErrorAction?.(error)}
        />
      )}
      {delivery.hasFailed && (
        <Banner
          tone="warning"
          title="We had trouble sending your code."
          message="If it doesn’t arrive, send it again."
        />
      )}
      <OfflineBanner message="Reconnect to continue." />
    </>
  );
}

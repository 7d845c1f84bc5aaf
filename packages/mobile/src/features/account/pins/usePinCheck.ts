import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSubmission } from "@/hooks/useSubmission";
import { describeError } from "@/utils/describeError";

/** Returns `PinPad` props that pass the current PIN to `onSubmit` and show its rejection. */
export function usePinCheck(onSubmit: (pin: string) => Promise<unknown>) {
  const navigation = useAppNavigation();
  const { submitAction, isSubmitting, error } = useSubmission(onSubmit);
  return {
    error: error && describeError(error),
    isSubmitting,
    disabled: Boolean(error?.details.lockedUntil),
    onComplete: submitAction,
    onForgotPin: () => navigation.navigate("ForgotPin"),
  };
}

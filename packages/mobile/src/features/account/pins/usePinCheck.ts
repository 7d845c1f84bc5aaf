import { hasErrorCode } from "@canji/api-client";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePinLock } from "@/hooks/usePinLock";
import { useProfile } from "@/hooks/useProfile";
import { useSubmission } from "@/hooks/useSubmission";
import { describeError } from "@/utils/describeError";

/** Returns `PinPad` props that pass the current PIN to `onSubmit` and show its rejection. */
export function usePinCheck(onSubmit: (pin: string) => Promise<unknown>) {
  const navigation = useAppNavigation();
  const blockingError = useBlockingError();
  const { submitAction, isSubmitting, error } = useSubmission(onSubmit);
  // The profile reports a lockout for exactly as long as it lasts.
  const isLockoutError =
    hasErrorCode(error, "pin_incorrect", "pin_locked") &&
    Boolean(error?.details.lockedUntil);
  const shownError = blockingError ?? (isLockoutError ? undefined : error);

  return {
    error: shownError && describeError(shownError),
    isSubmitting,
    disabled: blockingError !== undefined,
    onComplete: submitAction,
    onForgotPin: () => navigation.navigate("ForgotPin"),
  };
}

/** Returns the error that any PIN would get. */
function useBlockingError() {
  const { pinResetRequired } = useProfile();
  const lockedUntil = usePinLock();
  if (pinResetRequired) {
    return { code: "pin_reset_required", details: {} };
  }
  return lockedUntil
    ? { code: "pin_locked", details: { lockedUntil } }
    : undefined;
}

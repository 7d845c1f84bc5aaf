import type {
  PasskeyAssertion,
  PasskeyRequestOptions,
} from "@canji/api-client";

import { ErrorBanner } from "@/components/Banner";
import { Button, type ButtonProps } from "@/components/Button";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/hooks/useServices";
import { useSubmission } from "@/hooks/useSubmission";
import { useToast } from "@/hooks/useToast";

type PasskeyPromptButtonProps = Pick<ButtonProps, "label" | "variant"> & {
  loadOptions: () => Promise<PasskeyRequestOptions>;
  onAssertion: (assertion: PasskeyAssertion) => Promise<unknown>;
};

/** Identifies the user by passkey, on a screen that offers an e-mail code as the fallback. */
export function PasskeyPromptButton({
  loadOptions,
  onAssertion,
  ...buttonProps
}: PasskeyPromptButtonProps) {
  const { passkeys } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { submitAction, isSubmitting, error } = useSubmission(async () => {
    if (!(await passkeys.isSupported())) {
      return showToast(
        "This phone can’t use passkeys. Get a code by e-mail instead.",
      );
    }
    const assertion = await passkeys.getAssertion(await loadOptions());
    return assertion
      ? onAssertion(assertion)
      : showToast("No passkey was used. Try again, or get a code by e-mail.");
  });

  return (
    <>
      <ErrorBanner error={error} />
      <Button
        {...buttonProps}
        icon="shield"
        disabled={!isOnline}
        isLoading={isSubmitting}
        onPress={submitAction}
      />
    </>
  );
}

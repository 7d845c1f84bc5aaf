import { useCreateQuotePasskeyOptionsMutation } from "@canji/api-client";

import { Button } from "@/components/Button";
import { TextButton } from "@/components/TextButton";
import type { PasskeyButtonProps } from "@/features/money/payments/ConfirmPaymentSheet";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { describeError } from "@/utils/describeError";

type QuotePasskeyButtonProps = PasskeyButtonProps & { quoteId: string };

export function QuotePasskeyButton({
  quoteId,
  disabled,
  isCurrent,
  onAssertion,
}: QuotePasskeyButtonProps) {
  const { passkeys } = useServices();
  const isCompact = useIsCompactHeight();
  const showToast = useToast();
  const [createOptions, { isLoading }] = useCreateQuotePasskeyOptionsMutation();

  async function requestAssertion() {
    const { data: options, error } = await createOptions({ quoteId });
    if (!isCurrent()) {
      return;
    }
    if (!options) {
      return showToast(describeError(error));
    }
    // Another device may have removed the last passkey since the list was loaded.
    if (options.allowCredentials.length === 0) {
      return showToast(
        "There’s no passkey on this phone. Use your PIN, or add one in Settings.",
      );
    }
    const assertion = await passkeys.getAssertion(options);
    return assertion
      ? onAssertion(assertion)
      : showToast("No passkey was used. Try again or enter your PIN.");
  }

  const buttonProps = {
    label: "Use passkey",
    onPress: () =>
      requestAssertion().catch((error: unknown) =>
        showToast(describeError(error)),
      ),
  };
  return isCompact ? (
    <TextButton {...buttonProps} disabled={disabled || isLoading} />
  ) : (
    <Button
      {...buttonProps}
      icon="shield"
      variant="secondary"
      size="small"
      disabled={disabled}
      isLoading={isLoading}
    />
  );
}

import type { ApiError } from "@canji/api-client";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button, type ButtonProps } from "@/components/Button";
import { useIsOnline } from "@/hooks/useIsOnline";

/** The submit button, under any error that no field shows. */
export function ContactFormFooter({
  error,
  ...buttonProps
}: ButtonProps & { error?: ApiError }) {
  const isOnline = useIsOnline();
  return (
    <>
      {!error?.details.field && <ErrorBanner error={error} />}
      <OfflineBanner message="Reconnect to continue." />
      <Button disabled={!isOnline} {...buttonProps} />
    </>
  );
}

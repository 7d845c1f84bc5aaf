import type { ApiError } from "@canji/api-client";
import type { PropsWithChildren } from "react";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button, type ButtonProps } from "@/components/Button";
import { useIsOnline } from "@/hooks/useIsOnline";

/** The submit button, under `children` and any error that no field shows. */
export function ContactFormFooter({
  error,
  children,
  ...buttonProps
}: PropsWithChildren<ButtonProps & { error?: ApiError }>) {
  const isOnline = useIsOnline();
  return (
    <>
      {!error?.details.field && <ErrorBanner error={error} />}
      <OfflineBanner message="Reconnect to continue." />
      {children}
      <Button disabled={!isOnline} {...buttonProps} />
    </>
  );
}

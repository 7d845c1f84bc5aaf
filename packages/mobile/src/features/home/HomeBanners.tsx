import type { PortfolioResponse } from "@canji/api-client";

import { Banner, OfflineBanner } from "@/components/Banner";
import { OverdueLoanBanner } from "@/features/loans/OverdueLoanBanner";
import { FrozenAccountBanner } from "@/features/payments/FrozenAccountBanner";
import { UnresolvedPaymentBanner } from "@/features/payments/UnresolvedPaymentBanner";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";
import { useAppSelector } from "@/store/hooks";
import { selectHasUnresolvedPayment } from "@/store/paymentSlice";

type HomeBannersProps = {
  portfolio: PortfolioResponse | undefined;
  hasRefreshFailed: boolean;
  onRetry: () => unknown;
};

export function HomeBanners({
  portfolio,
  hasRefreshFailed,
  onRetry,
}: HomeBannersProps) {
  const isOnline = useIsOnline();
  const isFrozen = useProfile().status === "frozen";
  const hasUnresolvedPayment = useAppSelector(selectHasUnresolvedPayment);

  return (
    <>
      <OfflineBanner message="Prices delayed. Payments are paused for now." />
      {isOnline && portfolio && hasRefreshFailed && (
        <Banner
          tone="warning"
          icon="wifiOff"
          title="We can’t reach Canji."
          message="Payments are paused until we reconnect."
          action={{ label: "Try again", onPress: onRetry }}
        />
      )}
      {isOnline && portfolio?.pricesStale && !hasRefreshFailed && (
        <Banner
          tone="warning"
          icon="clock"
          title="Prices delayed."
          message="Values may be out of date, and trading may be paused."
        />
      )}
      {isFrozen && <FrozenAccountBanner />}
      <OverdueLoanBanner />
      {hasUnresolvedPayment && <UnresolvedPaymentBanner />}
    </>
  );
}

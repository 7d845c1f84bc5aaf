import type { PortfolioResponse } from "@canji/api-client";

import { Banner, OfflineBanner } from "@/components/Banner";
import { OverdueLoanBanner } from "@/features/loans/OverdueLoanBanner";
import { UnresolvedPaymentBanner } from "@/features/payments/UnresolvedPaymentBanner";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";
import { useAppSelector } from "@/store/hooks";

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
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isFrozen = useProfile().status === "frozen";
  const hasUnresolvedPayment = useAppSelector(
    (state) => state.payment.unresolvedPayment !== null,
  );

  return (
    <>
      <OfflineBanner message="Prices delayed. Payments are paused until you reconnect." />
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
      {isFrozen && (
        <Banner
          tone="danger"
          icon="lock"
          title="Your account is frozen."
          message="You can receive money but not spend it."
          action={{
            label: "Contact support",
            onPress: () => navigation.navigate("NewTicket"),
          }}
        />
      )}
      <OverdueLoanBanner />
      {hasUnresolvedPayment && <UnresolvedPaymentBanner />}
    </>
  );
}

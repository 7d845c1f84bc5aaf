import type { PortfolioResponse } from "@canji/api-client";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { VerifyEmailBanner } from "@/features/account/profile/VerifyEmailBanner";
import { PinResetRequiredBanner } from "@/features/account/restrictions/PinResetRequiredBanner";
import { FrozenAccountBanner } from "@/features/money/payments/FrozenAccountBanner";
import { SentPaymentBanner } from "@/features/money/payments/SentPaymentBanner";
import { HomeApprovalBanner } from "@/features/products/automation/ComingUpSection";
import { OverdueLoanBanner } from "@/features/products/loans/OverdueLoanBanner";
import { ConsentBanner } from "@/features/wallet/about/ConsentBanner";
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
  const hasAccountNumber = useAppSelector(
    (state) => state.offlineCache.virtualAccount !== null,
  );
  const isOnline = useIsOnline();
  const { status, emailVerified, pinResetRequired } = useProfile();
  const isFrozen = status === "frozen";
  const accountAction = hasAccountNumber
    ? {
        label: "Show my account number",
        onPress: () => navigation.navigate("Receive", { method: "naira" }),
      }
    : undefined;

  return (
    <>
      <OfflineBanner
        message="Prices delayed. Payments are paused for now."
        action={accountAction}
      />
      {isOnline && portfolio && hasRefreshFailed && (
        <Banner
          tone="warning"
          icon="wifiOff"
          title="We can’t reach Canji."
          message="Payments are paused until we reconnect."
          action={{ label: "Try again", onPress: onRetry }}
        />
      )}
      {isOnline && hasRefreshFailed && accountAction && (
        <Button {...accountAction} variant="secondary" size="small" />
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
      {!isFrozen && pinResetRequired && <PinResetRequiredBanner />}
      <HomeApprovalBanner />
      <OverdueLoanBanner />
      <SentPaymentBanner />
      {isOnline && !emailVerified && <VerifyEmailBanner />}
      {isOnline && <ConsentBanner />}
    </>
  );
}

import { Banner, OfflineBanner } from "@/components/Banner";
import { PinResetRequiredBanner } from "@/features/account/restrictions/PinResetRequiredBanner";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { describeError } from "@/utils/describeError";

import { FrozenAccountBanner } from "./FrozenAccountBanner";
import type { PaymentBlocker } from "./usePaymentBlocker";

export function PaymentBlockerBanner({
  blocker,
}: {
  blocker: PaymentBlocker | undefined;
}) {
  const navigation = useAppNavigation();

  switch (blocker?.kind) {
    case undefined:
      return null;
    case "frozen":
      return <FrozenAccountBanner />;
    case "offline":
      return <OfflineBanner />;
    case "assetPaused":
      return (
        <Banner
          tone="warning"
          message={describeError({ code: "asset_disabled", details: blocker })}
        />
      );
    case "unavailable":
      return <Banner tone="warning" message={blocker.message} />;
    case "pinResetRequired":
      return <PinResetRequiredBanner />;
    case "pinLocked":
      return (
        <Banner
          tone="danger"
          icon="lock"
          message={describeError({ code: "pin_locked", details: blocker })}
          action={{
            label: "Forgot your PIN?",
            onPress: () => navigation.navigate("ForgotPin"),
          }}
        />
      );
  }
}

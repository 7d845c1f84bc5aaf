import { OfflineBanner } from "@/components/Banner";
import { useProfile } from "@/hooks/useProfile";

import { FrozenAccountBanner } from "./FrozenAccountBanner";

/** Shows only while `useCanPay` is false. */
export function PaymentsPausedBanner() {
  return useProfile().status === "frozen" ? (
    <FrozenAccountBanner />
  ) : (
    <OfflineBanner />
  );
}

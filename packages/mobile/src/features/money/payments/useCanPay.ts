import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";

/** False while the phone is offline or the account is frozen. `PaymentsPausedBanner` says which. */
export function useCanPay(): boolean {
  const isOnline = useIsOnline();
  const { status } = useProfile();
  return isOnline && status !== "frozen";
}

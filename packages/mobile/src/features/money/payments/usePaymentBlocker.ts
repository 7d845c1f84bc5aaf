import type { AssetCode } from "@canji/api-client";

import { useIsOnline } from "@/hooks/useIsOnline";
import { usePinLock } from "@/hooks/usePinLock";
import { usePortfolio } from "@/hooks/usePortfolio";
import { useProfile } from "@/hooks/useProfile";

/** What one payment needs, besides a connection and a PIN that is not locked. */
export type PaymentRequirements = {
  /** None of these assets may be paused. */
  assetCodes?: AssetCode[];
  /** The flag mirrors `allow_frozen` on the server. */
  allowsFrozen?: boolean;
  /** False for a request to be paid, which a PIN lockout does not prevent. */
  needsPin?: boolean;
  /** A feature's own reason why it cannot be paid now, as text for the user. */
  unavailableMessage?: string;
};

export type PaymentBlocker =
  | { kind: "frozen" }
  | { kind: "offline" }
  | { kind: "assetPaused"; assetCode: AssetCode }
  | { kind: "unavailable"; message: string }
  | { kind: "pinResetRequired" }
  | { kind: "pinLocked"; lockedUntil: string };

/** Returns why a payment would fail whatever its amount. `PaymentBlockerBanner` shows it. */
export function usePaymentBlocker({
  assetCodes = [],
  allowsFrozen = false,
  needsPin = true,
  unavailableMessage,
}: PaymentRequirements = {}): PaymentBlocker | undefined {
  const isOnline = useIsOnline();
  const { status, pinResetRequired } = useProfile();
  const lockedUntil = usePinLock();
  const pausedBalance = usePortfolio().data?.balances.find(
    ({ assetCode, enabled }) => !enabled && assetCodes.includes(assetCode),
  );

  if (status === "frozen" && !allowsFrozen) {
    return { kind: "frozen" };
  }
  if (!isOnline) {
    return { kind: "offline" };
  }
  if (pausedBalance) {
    return { kind: "assetPaused", assetCode: pausedBalance.assetCode };
  }
  if (unavailableMessage !== undefined) {
    return { kind: "unavailable", message: unavailableMessage };
  }
  if (needsPin && pinResetRequired) {
    return { kind: "pinResetRequired" };
  }
  if (needsPin && lockedUntil !== null) {
    return { kind: "pinLocked", lockedUntil };
  }
}

import type { TransactionSummary } from "@canji/api-client";

import { UPDATE_FOR_DETAILS } from "@/components/ResultHeader";
import { getNetworkName } from "@/utils/currencies";

/** `predicate` follows the amount: "0.004 BTC has arrived". */
export function describeDeposit({ status, details }: TransactionSummary) {
  const chain = details.kind === "chain" ? details : undefined;
  if (status === "pending") {
    const caption = chain && `On the ${getNetworkName(chain.network)} network`;
    return {
      icon: "clockFilled",
      tone: "warning",
      predicate: "is on its way",
      caption,
    } as const;
  }
  if (status === "completed") {
    const caption = "It’s in your balance.";
    return {
      icon: "checkCircleFilled",
      tone: "success",
      predicate: "has arrived",
      caption,
    } as const;
  }
  if (status !== "failed" && status !== "reversed") {
    return {
      icon: "info",
      tone: "warning",
      predicate: "has a new status",
      caption: UPDATE_FOR_DETAILS,
    } as const;
  }
  return {
    icon: "alertCircle",
    tone: "danger",
    predicate: chain?.isFrozen ? "was frozen" : "didn’t arrive",
    caption: chain?.isFrozen
      ? "Tether has blocked this address. Don’t use it again."
      : "The network dropped it. Ask the sender to check their wallet.",
  } as const;
}

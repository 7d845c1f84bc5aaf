import type {
  LatePayment,
  TransactionResponse,
  TransactionSummary,
} from "@canji/api-client";

import { UPDATE_FOR_DETAILS } from "@/components/ResultHeader";
import { getAssetName, getNetworkName } from "@/utils/currencies";

const REFUND_TEXTS: Partial<Record<LatePayment["status"], string>> = {
  open: "We’ll need to take the returned money back.",
  recovered: "We’ve since taken the returned money back.",
  written_off: "You owe us nothing.",
};

/** Returns the sentences that say what the reversal of a debit gave back. */
export function describeRefund({ details }: TransactionSummary): string {
  if (details.kind !== "withdrawal" || !details.soldAssetCode) {
    return "The full amount is back in your wallet.";
  }
  const sale =
    details.soldAssetCode === "USD"
      ? "Your dollars stay converted"
      : `Your ${getAssetName(details.soldAssetCode)} stays sold`;
  return `The money is in your Naira balance. ${sale}, and the fee isn’t returned.`;
}

/** Describes a debit that its provider paid after the money was returned to the wallet. */
export function describeLatePayment({ status }: LatePayment) {
  const refundText = REFUND_TEXTS[status] ?? UPDATE_FOR_DETAILS;
  return {
    heading: "Paid after all",
    explanation: `This went through after we had returned the money to your wallet, so don’t send it again. ${refundText}`,
  };
}

/** Returns null unless the provider has left a pending debit unconfirmed for longer than usual. */
export function describeDelay({
  details,
  status,
  latestStep,
}: TransactionResponse) {
  const isWithProvider = status === "pending" && latestStep !== "held";
  if (!isWithProvider || !("isDelayed" in details) || !details.isDelayed) {
    return null;
  }
  const isCashOut = details.kind === "withdrawal" && details.soldAssetCode;
  const refund = isCashOut
    ? "it goes to your Naira balance"
    : "it all comes back to your wallet";
  return {
    heading: "Taking longer than usual",
    explanation: `${getProviderName(details)} hasn’t confirmed it yet. Your money is safe, so don’t send it again. If it can’t be paid, ${refund}.`,
  };
}

function getProviderName(details: TransactionSummary["details"]): string {
  if (details.kind === "withdrawal") {
    return details.bankName;
  }
  if (details.kind === "chain") {
    return `The ${getNetworkName(details.network)} network`;
  }
  return details.kind === "bill" ? details.providerName : "Our partner";
}

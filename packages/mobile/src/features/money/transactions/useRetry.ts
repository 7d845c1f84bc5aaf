import { useListBanksQuery, type TransactionResponse } from "@canji/api-client";

import { useAppNavigation } from "@/hooks/useAppNavigation";

import { isReturnedByBank } from "./describeBankOutcome";

/** Returns a function that opens the form of a failed payment with its recipient and amount. */
export function useRetry(
  transaction: TransactionResponse,
): (() => void) | undefined {
  const navigation = useAppNavigation();
  const { status, isCredit, assetCode, amount, details } = transaction;
  const isFailedFunding = details.kind === "funding" && status === "failed";
  const banks = useListBanksQuery(undefined, { skip: !isFailedFunding }).data
    ?.items;

  if (isFailedFunding) {
    const bank = banks?.find(
      ({ shortName, supportsUssd }) =>
        supportsUssd && shortName === details.bankName,
    );
    return () =>
      navigation.replace("Fund", {
        opensUssd: details.method === "ussd",
        bank,
        amount,
      });
  }
  if (isCredit || !isReturnedByBank(transaction)) {
    return undefined;
  }
  if (details.kind === "withdrawal") {
    // A cash-out's coin stays sold, so its retry also pays from Naira.
    return () =>
      navigation.replace("Withdraw", {
        sourceAsset: "NGN",
        bankAccount: details,
        amount,
      });
  }
  if (details.kind === "chain") {
    return () =>
      navigation.replace("Send", {
        assetCode,
        address: details.address,
        network: details.network,
        amount,
      });
  }
  if (details.kind === "bill") {
    return () =>
      navigation.replace("PayBill", {
        category: details.category,
        previousBill: { ...details, amountNgn: amount },
      });
  }
}

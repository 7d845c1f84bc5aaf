import { useListBanksQuery, type TransactionResponse } from "@canji/api-client";
import { StackActions } from "@react-navigation/native";

import { useAppNavigation } from "@/hooks/useAppNavigation";

import { isReturnedByBank } from "./describeBankOutcome";
import { usePaymentFormRoute } from "./usePaymentFormRoute";

/** Returns a function that opens the form of a failed payment with its recipient and amount. */
export function useRetry(
  transaction: TransactionResponse,
): (() => void) | undefined {
  const navigation = useAppNavigation();
  const { status, amount, details } = transaction;
  const formRoute = usePaymentFormRoute(transaction);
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
  if (formRoute && isReturnedByBank(transaction)) {
    return () =>
      navigation.dispatch(
        StackActions.replace(formRoute.name, formRoute.params),
      );
  }
}

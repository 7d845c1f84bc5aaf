import {
  useListPayeesQuery,
  type AssetCode,
  type Payee,
} from "@canji/api-client";

import { CATEGORY_TITLES } from "@/features/money/transactions/billLabels";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { isCoin } from "@/utils/currencies";

/** Omits the payees that only a newer version of the app has a form for. */
export function usePayees() {
  const query = useListPayeesQuery();
  return { ...query, data: query.data?.items.filter(isSupported) };
}

/** Returns a function that opens a payee's form. A person or a bank is paid from `assetCode`. */
export function useOpenPayee(assetCode: AssetCode | undefined) {
  const navigation = useAppNavigation();
  return ({ nickname, destination }: Payee) => {
    switch (destination.kind) {
      case "bank_account":
        return navigation.navigate("Withdraw", {
          sourceAsset: assetCode,
          bankAccount: { ...destination, nickname, canBeUnsaved: true },
        });
      case "person":
        return navigation.navigate("Transfer", {
          assetCode,
          phone: destination.phone,
        });
      case "address":
        return navigation.push("Send", destination);
      case "bill":
        return navigation.navigate("PayBill", {
          category: destination.category,
          previousBill: destination,
        });
    }
  };
}

function isSupported({ destination }: Payee): boolean {
  switch (destination.kind) {
    case "bank_account":
    case "person":
      return true;
    case "address":
      return isCoin(destination.assetCode);
    case "bill":
      return destination.category in CATEGORY_TITLES;
    default:
      return false;
  }
}

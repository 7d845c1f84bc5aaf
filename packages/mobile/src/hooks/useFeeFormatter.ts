import type { AssetCode } from "@canji/api-client";

import { formatFee, type TradeFee } from "@/utils/formatFee";

import { usePortfolio } from "./usePortfolio";
import { useProfile } from "./useProfile";
import { useServices } from "./useServices";

/** Returns a function that formats the fee of a quote or a past trade in the base currency. */
export function useFeeFormatter({ isReceipt = false } = {}) {
  const { priceSource } = useServices();
  const profile = useProfile();
  const portfolio = usePortfolio().data;
  const { baseCurrency } = portfolio ?? profile;

  function getPrice(code: AssetCode) {
    const balance = portfolio?.balances.find(
      ({ assetCode }) => assetCode === code,
    );
    return balance ? priceSource.getPrice(balance) : null;
  }

  return (fee: TradeFee) =>
    formatFee(fee, { baseCurrency, getPrice, isReceipt });
}

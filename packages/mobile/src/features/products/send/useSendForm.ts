import type { AssetCode, PortfolioResponse } from "@canji/api-client";
import { useEffect, useEffectEvent, useState } from "react";

import { useAddressCheck } from "@/features/money/addresses/useAddressCheck";
import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import { getBalance } from "@/hooks/usePortfolio";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatAmount } from "@/utils/formatAmount";

export type SendFormOptions = {
  portfolio: PortfolioResponse;
  initialAsset: AssetCode;
  initialAddress: string;
};

export function useSendForm({
  portfolio,
  initialAsset,
  initialAddress,
}: SendFormOptions) {
  const [assetCode, setAssetCode] = useState(initialAsset);
  const [addressText, setAddressText] = useState(initialAddress);
  const coin = getBalance(portfolio, assetCode);
  const addressCheck = useAddressCheck(coin, addressText);
  const entry = useAmountEntry(coin, portfolio.baseCurrency);

  const requestedAmount = addressCheck.result?.amount;
  const applyRequestedAmount = useEffectEvent(entry.setAmount);
  useEffect(() => {
    if (requestedAmount) {
      applyRequestedAmount(requestedAmount);
    }
  }, [requestedAmount]);

  const minimum = coin.asset.minimumSend ?? "0";
  const hasAmount = isPositive(entry.amount);
  const minimumError =
    hasAmount && Decimal(entry.amount).lt(minimum)
      ? `The least you can send is ${formatAmount(minimum, assetCode)}.`
      : undefined;
  const amountError = entry.error ?? minimumError;

  return {
    coin,
    setAssetCode,
    addressText,
    setAddressText,
    addressCheck,
    entry,
    minimum,
    amountError,
    hasChanges: addressText !== initialAddress || entry.text !== "",
    isValid: addressCheck.result !== undefined && hasAmount && !amountError,
  };
}

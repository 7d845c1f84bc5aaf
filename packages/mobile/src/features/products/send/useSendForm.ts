import type { AssetCode, PortfolioResponse } from "@canji/api-client";
import { useEffect, useEffectEvent, useState } from "react";

import { useAddressCheck } from "@/features/money/addresses/useAddressCheck";
import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import {
  getMaximumAmount,
  validateAmount,
} from "@/features/money/amounts/validateAmount";
import { getBalance } from "@/hooks/usePortfolio";
import { formatAmount } from "@/utils/formatAmount";

export type SendFormOptions = {
  portfolio: PortfolioResponse;
  initialAsset: AssetCode;
  initialAddress: string;
  initialAmount?: string;
};

export function useSendForm({
  portfolio,
  initialAsset,
  initialAddress,
  initialAmount,
}: SendFormOptions) {
  const [assetCode, setAssetCode] = useState(initialAsset);
  const [addressText, setAddressText] = useState(initialAddress);
  const coin = getBalance(portfolio, assetCode);
  const addressCheck = useAddressCheck(coin, addressText);
  const entry = useAmountEntry(portfolio, assetCode, { initialAmount });

  const requestedAmount = addressCheck.result?.amount;
  const applyRequestedAmount = useEffectEvent(entry.setAmount);
  useEffect(() => {
    if (requestedAmount) {
      applyRequestedAmount(requestedAmount);
    }
  }, [requestedAmount]);

  const minimum = coin.asset.minimumSend ?? "0";
  const amountError = validateAmount(entry, {
    minimum,
    messages: {
      below_minimum: `The least you can send is ${formatAmount(minimum, assetCode)}.`,
    },
    source: coin,
  });

  return {
    coin,
    setAssetCode,
    addressText,
    setAddressText,
    addressCheck,
    entry,
    minimum,
    maximum: getMaximumAmount(coin),
    amountError,
    hasChanges: addressText !== initialAddress || entry.text !== "",
    isValid:
      addressCheck.result !== undefined && entry.hasAmount && !amountError,
  };
}

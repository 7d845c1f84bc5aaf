import type { PropsWithChildren } from "react";

import { AssetIcon } from "@/components/AssetIcon";
import { PaymentSummary } from "@/features/payments/PaymentSummary";
import { formatAmount } from "@/utils/formatAmount";

import type { AmountEntry } from "./useAmountEntry";

/** The amount of a send or transfer, above the details in `children`. */
export function ReviewCard({
  entry: { amount, balance, baseValue, baseCurrency },
  children,
}: PropsWithChildren<{ entry: AmountEntry }>) {
  return (
    <PaymentSummary
      leading={<AssetIcon code={balance.assetCode} />}
      amount={amount}
      code={balance.assetCode}
      caption={baseValue && `≈ ${formatAmount(baseValue, baseCurrency)}`}
    >
      {children}
    </PaymentSummary>
  );
}

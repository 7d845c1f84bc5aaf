import type { PropsWithChildren } from "react";

import { AssetIcon } from "@/components/AssetIcon";
import type { AmountEntry } from "@/features/money/amounts/useAmountEntry";
import { formatAmount } from "@/utils/formatAmount";

import { PaymentSummary } from "./PaymentSummary";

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

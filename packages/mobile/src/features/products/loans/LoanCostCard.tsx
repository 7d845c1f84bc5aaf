import type { PropsWithChildren } from "react";

import { AmountRow, DetailList, DetailRow } from "@/components/DetailList";
import { TotalRow } from "@/components/TotalRow";
import { formatPercent } from "@/utils/formatAmount";

import type { LoanCost } from "./loanApplication";

type LoanCostCardProps = {
  cost: LoanCost;
  /** True for an application that the user has not sent yet. */
  isOffer?: boolean;
};

/** `children` are extra `DetailRow`s above the amounts. */
export function LoanCostCard({
  cost,
  isOffer,
  children,
}: PropsWithChildren<LoanCostCardProps>) {
  const amountProps = { code: "NGN", isAlwaysVisible: isOffer } as const;

  return (
    <DetailList>
      {children}
      <AmountRow
        {...amountProps}
        label={isOffer ? "You get" : "Amount"}
        amount={cost.principalNgn}
      />
      <AmountRow
        {...amountProps}
        label={`Interest (${formatPercent(cost.ratePct)} flat)`}
        amount={cost.interestNgn}
      />
      <DetailRow
        label="As a yearly rate"
        value={formatPercent(cost.yearlyRatePct)}
      />
      <TotalRow
        {...amountProps}
        label={isOffer ? "You pay back" : "Total"}
        amount={cost.totalNgn}
      />
    </DetailList>
  );
}

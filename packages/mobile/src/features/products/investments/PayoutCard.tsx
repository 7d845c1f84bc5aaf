import type { PropsWithChildren } from "react";

import { AmountRow, DetailList } from "@/components/DetailList";
import { TotalRow } from "@/components/TotalRow";
import { formatPercent } from "@/utils/formatAmount";
import { formatDate } from "@/utils/formatDate";

import { calculatePayout, type InvestmentOrder } from "./investmentOrder";

/** `children` are extra `DetailRow`s above the interest. */
export function PayoutCard({
  order,
  children,
}: PropsWithChildren<{ order: InvestmentOrder }>) {
  const { plan, currency } = order;
  const { interest, total } = calculatePayout(order);

  return (
    <DetailList>
      {children}
      <AmountRow
        label={`Interest (${formatPercent(plan.annualRatePct)} a year)`}
        amount={interest}
        code={currency}
        color="success"
        isSigned
        isAlwaysVisible
      />
      <TotalRow
        label={`You get on ${formatDate(plan.maturesAt)}`}
        amount={total}
        code={currency}
        isAlwaysVisible
      />
    </DetailList>
  );
}

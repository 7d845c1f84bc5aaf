import {
  useListBillProvidersQuery,
  type PortfolioResponse,
  type ScheduledPayment,
} from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query";

import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import { validateAmount } from "@/features/money/amounts/validateAmount";

import { getCost } from "./scheduledPayment";
import { useCurrentPlan } from "./useCurrentPlan";

/** The amount is typed, unless the bill has a plan, whose current price it then is. */
export function useRepeatAmount(
  payment: ScheduledPayment,
  portfolio: PortfolioResponse,
) {
  const cost = getCost(payment);
  const entry = useAmountEntry(portfolio, cost.code, {
    initialAmount: cost.amount,
  });
  const bill = payment.kind === "bill" ? payment : undefined;
  const hasPlan = Boolean(bill?.planCode);
  const providerPage = useListBillProvidersQuery(
    bill && !hasPlan ? { category: bill.category } : skipToken,
  ).data;
  const planQuery = useCurrentPlan(hasPlan ? bill : undefined);

  return {
    entry,
    hasPlan,
    planQuery,
    amount: hasPlan ? (planQuery.plan?.priceNgn ?? "0") : entry.amount,
    amountError: validateAmount(entry, { ...providerPage?.amountBoundsNgn }),
  };
}

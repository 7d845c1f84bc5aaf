import type {
  InvestmentPlanResponse,
  InvestmentRequest,
  PortfolioResponse,
} from "@canji/api-client";

import { getBalance } from "@/hooks/usePortfolio";
import type { Payment } from "@/store/paymentSlice";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { Decimal, truncateDecimal } from "@/utils/decimal";
import { formatAmount } from "@/utils/formatAmount";

const DAYS_PER_YEAR = 365;

export type InvestmentCurrency = InvestmentRequest["currency"];

export type InvestmentOrder = {
  plan: InvestmentPlanResponse;
  principal: string;
  currency: InvestmentCurrency;
};

/** Without a Naira price the minimum is unknown here, and the server decides. */
export function getMinimum(
  plan: InvestmentPlanResponse,
  currency: InvestmentCurrency,
): string {
  return currency === "USD" ? plan.minUsd : (plan.minNgn ?? "0");
}

/** Prefers dollars, unless only the Naira balance reaches the plan's minimum. */
export function chooseInitialCurrency(
  plan: InvestmentPlanResponse,
  portfolio: PortfolioResponse,
): InvestmentCurrency {
  const reachesMinimum = (currency: InvestmentCurrency) =>
    Decimal(getBalance(portfolio, currency).available).gte(
      getMinimum(plan, currency),
    );
  return !reachesMinimum("USD") && reachesMinimum("NGN") ? "NGN" : "USD";
}

/** Simple interest over the term, rounded down once, as the server pays it. */
export function calculatePayout({ plan, principal }: InvestmentOrder) {
  const interest = truncateDecimal(
    Decimal(principal)
      .times(plan.annualRatePct)
      .times(plan.termDays)
      .div(100 * DAYS_PER_YEAR),
    FIAT_DECIMALS,
  );
  return { interest, total: Decimal(principal).plus(interest).toFixed() };
}

export function buildInvestmentPayment({
  plan,
  principal,
  currency,
}: InvestmentOrder): Payment {
  return {
    path: "/v1/investments",
    body: {
      planId: plan.id,
      planVersion: plan.version,
      principal,
      currency,
    } satisfies Omit<InvestmentRequest, "pin">,
    resourceType: "investment",
    description: `${formatAmount(principal, currency)} into ${plan.name}`,
  };
}

import type {
  InvestmentPlanResponse,
  InvestmentRequest,
  PortfolioResponse,
} from "@canji/api-client";

import { getBalance } from "@/hooks/usePortfolio";
import type { Payment } from "@/store/paymentSlice";
import { findLargestHolding } from "@/utils/balances";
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

/** Prefers dollars if they reach the plan's minimum, and otherwise the more valuable balance. */
export function chooseInitialCurrency(
  plan: InvestmentPlanResponse,
  portfolio: PortfolioResponse,
): InvestmentCurrency {
  const dollars = getBalance(portfolio, "USD");
  if (Decimal(dollars.available).gte(plan.minUsd)) {
    return "USD";
  }
  const naira = getBalance(portfolio, "NGN");
  return findLargestHolding([dollars, naira]) === naira ? "NGN" : "USD";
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
    },
    resourceType: "investment",
    description: `${formatAmount(principal, currency)} into ${plan.name}`,
  };
}

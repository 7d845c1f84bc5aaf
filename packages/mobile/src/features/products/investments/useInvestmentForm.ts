import {
  hasErrorCode,
  type ApiError,
  type InvestmentPlanResponse,
  type PortfolioResponse,
} from "@canji/api-client";
import { useState } from "react";

import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import { validateAmount } from "@/features/money/amounts/validateAmount";
import { formatCompactAmount } from "@/utils/formatAmount";

import { chooseInitialCurrency, getMinimum } from "./investmentOrder";

export function useInvestmentForm(
  plan: InvestmentPlanResponse,
  portfolio: PortfolioResponse,
) {
  const [currency, setCurrency] = useState(() =>
    chooseInitialCurrency(plan, portfolio),
  );
  const entry = useAmountEntry(portfolio, currency);
  const order = { plan, currency, principal: entry.amount };

  // The review holds a copy of the order, so that a plan that reloads cannot change the open sheet.
  const [review, setReview] = useState({ order, isOpen: false });
  const [planChangeError, setPlanChangeError] = useState<ApiError>();
  const closeReview = () =>
    setReview((current) => ({ ...current, isOpen: false }));

  const minimum = getMinimum(plan, currency);
  const amountError = validateAmount(entry, {
    minimum,
    messages: {
      below_minimum: `The minimum for this plan is ${formatCompactAmount(minimum, currency)}.`,
    },
    source: entry.balance,
  });

  return {
    entry,
    setCurrency,
    order,
    minimum,
    amountError,
    isValid: entry.hasAmount && !amountError,
    review,
    planChangeError:
      order.principal === review.order.principal ? planChangeError : undefined,
    closeReview,
    openReview: () => {
      setPlanChangeError(undefined);
      setReview({ order, isOpen: true });
    },
    handleError: (error: ApiError) => {
      if (hasErrorCode(error, "plan_changed")) {
        setPlanChangeError(error);
        closeReview();
      }
    },
  };
}

export type InvestmentFormState = ReturnType<typeof useInvestmentForm>;

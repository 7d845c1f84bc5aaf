import {
  hasErrorCode,
  type ApiError,
  type InvestmentPlanResponse,
  type PortfolioResponse,
} from "@canji/api-client";
import { useState } from "react";

import { getBalance } from "@/hooks/usePortfolio";
import { isPositive, parseKeypadText } from "@/utils/decimal";
import { formatInputText } from "@/utils/formatAmount";

import { chooseInitialCurrency, getMinimum } from "./investmentOrder";

export function useInvestmentForm(
  plan: InvestmentPlanResponse,
  portfolio: PortfolioResponse,
) {
  const [text, setText] = useState("");
  const [currency, setCurrency] = useState(() =>
    chooseInitialCurrency(plan, portfolio),
  );
  const principal = parseKeypadText(text);
  const order = { plan, currency, principal: principal.toFixed() };

  // A copy of the order, so that a plan that reloads cannot change the open sheet.
  const [review, setReview] = useState({ order, isOpen: false });
  const [planChangeError, setPlanChangeError] = useState<ApiError>();
  const closeReview = () =>
    setReview((current) => ({ ...current, isOpen: false }));

  const { available } = getBalance(portfolio, currency);
  const minimum = getMinimum(plan, currency);
  const isBelowMinimum = isPositive(text) && principal.lt(minimum);
  const hasEnoughFunds = principal.lte(available);

  return {
    text,
    setText: (nextText: string) => {
      setPlanChangeError(undefined);
      setText(nextText);
    },
    setCurrency,
    order,
    minimum,
    maximum: formatInputText(available, currency),
    isBelowMinimum,
    hasEnoughFunds,
    isValid: isPositive(text) && !isBelowMinimum && hasEnoughFunds,
    review,
    planChangeError,
    closeReview,
    openReview: () => {
      setPlanChangeError(undefined);
      setReview({ order, isOpen: true });
    },
    handleRefusal: (error: ApiError) => {
      if (hasErrorCode(error, "plan_changed")) {
        setPlanChangeError(error);
        closeReview();
      }
    },
  };
}

export type InvestmentFormState = ReturnType<typeof useInvestmentForm>;

import type { AssetCode, BalanceResponse } from "@canji/api-client";

import { Decimal, isPositive } from "@/utils/decimal";
import { describeError } from "@/utils/describeError";
import { formatNaira } from "@/utils/formatAmount";

import type { AmountState } from "./amountState";
import type { DailyLimit } from "./useDailyLimit";

/** A rule that is absent or still loading is not checked. The server checks them all again. */
export type AmountRules = {
  minimum?: string | null;
  maximum?: string | null;
  /** These messages replace the general ones about `minimum` and `maximum`. */
  messages?: { below_minimum?: string; above_maximum?: string };
  dailyLimit?: DailyLimit;
  /** The verb completes "You can … ₦50,000 today." */
  limitVerb?: "send" | "withdraw";
  /** The balance that pays. */
  source?: BalanceResponse;
  /** What `source` pays, if that is not the amount itself. */
  cost?: string;
};

/** `code` is the error that the server would return, and `message` is text for the user. */
export type AmountError = { message: string } & (
  | { code: "validation_failed" | "below_minimum" | "above_maximum" }
  | { code: "daily_limit_exceeded"; hasHigherTier: boolean }
  | { code: "insufficient_funds"; assetCode: AssetCode }
);

/** Returns the first rule that an amount violates, in the server's order. Zero violates none. */
export function validateAmount(
  {
    amount,
    assetCode,
    parseError,
  }: Pick<AmountState, "amount" | "assetCode" | "parseError">,
  rules: AmountRules,
): AmountError | undefined {
  if (parseError !== undefined) {
    return { code: "validation_failed", message: parseError };
  }
  if (!isPositive(amount)) {
    return undefined;
  }
  return (
    checkBounds(amount, assetCode, rules) ??
    checkDailyLimit(amount, rules) ??
    checkFunds(rules.cost ?? amount, rules)
  );
}

/** Returns what Max enters: the whole balance, or as much of it as `dailyLimit` allows. */
export function getMaximumAmount(
  { available }: BalanceResponse,
  dailyLimit?: DailyLimit,
): string {
  const remainingAmount = dailyLimit?.remainingAmount ?? available;
  return Decimal(remainingAmount).lt(available) ? remainingAmount : available;
}

function checkBounds(
  amount: string,
  assetCode: AssetCode,
  { minimum, maximum, messages }: AmountRules,
): AmountError | undefined {
  const createError = (
    code: "below_minimum" | "above_maximum",
    limit: string,
  ) => ({
    code,
    message:
      messages?.[code] ??
      describeError({ code, details: { limit, assetCode } }),
  });

  if (minimum && Decimal(amount).lt(minimum)) {
    return createError("below_minimum", minimum);
  }
  if (maximum && Decimal(amount).gt(maximum)) {
    return createError("above_maximum", maximum);
  }
}

function checkDailyLimit(
  amount: string,
  { dailyLimit, limitVerb = "send" }: AmountRules,
): AmountError | undefined {
  if (
    dailyLimit?.remainingAmount &&
    Decimal(amount).gt(dailyLimit.remainingAmount)
  ) {
    const { remainingNgn, minimumWithdrawalNgn, hasHigherTier } = dailyLimit;
    const isUsedUp =
      limitVerb === "withdraw"
        ? Decimal(remainingNgn).lt(minimumWithdrawalNgn)
        : !isPositive(remainingNgn);
    const advice = isUsedUp
      ? "It resets at midnight, Lagos time."
      : `You can ${limitVerb} ${formatNaira(remainingNgn)} today.`;
    return {
      code: "daily_limit_exceeded",
      message: `That’s over your daily limit. ${advice}`,
      hasHigherTier,
    };
  }
}

function checkFunds(
  cost: string,
  { source }: AmountRules,
): AmountError | undefined {
  if (source && Decimal(cost).gt(source.available)) {
    return {
      code: "insufficient_funds",
      message: `That’s more than your ${source.asset.name} balance.`,
      assetCode: source.assetCode,
    };
  }
}

import type {
  InvestmentDetails,
  LoanDetails,
  TransactionSummary,
} from "@canji/api-client";
import { isBefore } from "date-fns/isBefore";

import {
  describeUnknownStatus,
  type StatusTagProps,
} from "@/components/StatusTag";
import { getAssetName } from "@/utils/currencies";
import { formatAmount } from "@/utils/formatAmount";

import {
  describeBill,
  describeChainPayment,
  describeFunding,
  describeRemittance,
  describeTransfer,
  describeWithdrawal,
  type TransactionLabels,
} from "./describePayment";

const ADJUSTMENT_TITLES = {
  forfeit: "Balance given up",
  chargeback: "PayPal took this back",
  recovery: "Balance correction",
};

export function describeTransaction(
  transaction: TransactionSummary,
): TransactionLabels {
  const { details } = transaction;
  switch (details.kind) {
    case "trade":
      return describeTrade(transaction);
    case "withdrawal":
      return describeWithdrawal(transaction, details, isVoid(transaction));
    case "funding":
      return describeFunding(transaction, details);
    case "chain":
      return describeChainPayment(transaction, details, isVoid(transaction));
    case "transfer":
      return describeTransfer(transaction, details, isVoid(transaction));
    case "bill":
      return describeBill(transaction, details);
    case "remittance":
      return describeRemittance(transaction);
    case "investment":
      return describeInvestment(transaction, details);
    case "loan":
      return describeLoan(transaction, details);
    case "adjustment":
      return describeBalanceChange(
        transaction,
        ADJUSTMENT_TITLES[details.reason],
      );
    default:
      return describeBalanceChange(transaction);
  }
}

/** Uses only the fields that every transaction has, so it also labels a kind from a newer server. */
function describeBalanceChange(
  { isCredit, assetCode, toAssetCode }: TransactionSummary,
  title = getGenericTitle(isCredit, toAssetCode !== null),
): TransactionLabels {
  const preposition = isCredit || toAssetCode ? "to" : "from";
  return {
    title,
    completedHeading: title,
    caption: `${preposition} your ${getAssetName(toAssetCode ?? assetCode)} balance`,
  };
}

function getGenericTitle(isCredit: boolean, isConversion: boolean): string {
  if (isConversion) {
    return "Conversion";
  }
  return isCredit ? "Money in" : "Money out";
}

/** True if the recipient does not have the money: it never arrived, or it was returned. */
export function isVoid({ status, latestStep }: TransactionSummary): boolean {
  return (
    status === "failed" ||
    (status === "reversed" && latestStep !== "paid_after_reversal")
  );
}

export function describeStatus({
  status,
  latestStep,
}: TransactionSummary): StatusTagProps {
  switch (status) {
    case "pending":
      return {
        label: latestStep === "held" ? "Being reviewed" : "Pending",
        tone: "warning",
      };
    case "completed":
      return { label: "Completed", tone: "success" };
    case "failed":
      return { label: "Failed", tone: "danger" };
    case "reversed":
      return latestStep === "paid_after_reversal"
        ? { label: "Paid after all", tone: "warning" }
        : { label: "Reversed", tone: "info" };
    default:
      return describeUnknownStatus(status);
  }
}

function describeTrade({
  type,
  amount,
  assetCode,
  toAssetCode,
}: TransactionSummary): TransactionLabels {
  const targetName = getAssetName(toAssetCode ?? assetCode);
  const caption = `added to your ${targetName} balance`;
  if (type === "buy") {
    return {
      title: `Bought ${targetName}`,
      completedHeading: `You bought ${targetName}`,
      caption: `for ${formatAmount(amount, assetCode)}`,
    };
  }
  if (type === "sell") {
    return {
      title: `Sold ${getAssetName(assetCode)}`,
      completedHeading: "Sale complete",
      caption,
    };
  }
  return {
    title: `Swapped ${assetCode}`,
    completedHeading: "Swap complete",
    caption,
  };
}

function describeInvestment(
  { isCredit, createdAt }: TransactionSummary,
  { planName, maturesAt }: InvestmentDetails,
): TransactionLabels {
  if (!isCredit) {
    return {
      title: `Invested in ${planName}`,
      completedHeading: "Investment started",
      caption: `in ${planName}`,
    };
  }
  return isBefore(createdAt, maturesAt)
    ? {
        title: `Left ${planName} early`,
        completedHeading: "Withdrawn early",
        caption: `from ${planName}, without interest`,
      }
    : {
        title: `${planName} payout`,
        completedHeading: "Investment paid out",
        caption: `from ${planName}`,
      };
}

function describeLoan(
  { isCredit, createdAt }: TransactionSummary,
  { dueAt, isAutomatic }: LoanDetails,
): TransactionLabels {
  if (isCredit) {
    return {
      title: "Loan received",
      completedHeading: "Loan received",
      caption: "to your Naira balance",
    };
  }
  if (isBefore(createdAt, dueAt)) {
    return {
      title: "Loan repayment",
      completedHeading: "Repayment made",
      caption: "towards your loan",
    };
  }
  return {
    title: "Late loan repayment",
    completedHeading: "Late repayment made",
    caption: isAutomatic
      ? "from your deposit, for your overdue loan"
      : "towards your overdue loan",
  };
}

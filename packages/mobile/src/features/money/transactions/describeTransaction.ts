import type {
  BillDetails,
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
import { joinParts, maskNumber, shortenIdentifier } from "@/utils/formatText";

import { describeBillAccount, isPhoneCategory } from "./billLabels";

export type TransactionLabels = {
  /** The title of the transaction's row in a list. */
  title: string;
  /** The heading of the receipt once the transaction is completed. */
  completedHeading: string;
  /** The line under the amount. */
  caption: string;
};

const ADJUSTMENT_TITLES = {
  forfeit: "Balance given up",
  chargeback: "PayPal took this back",
  recovery: "Balance correction",
};

const BILL_HEADINGS = {
  airtime: "Airtime sent",
  data: "Data sent",
  electricity: "Electricity paid",
  tv: "Subscription paid",
};

export function describeTransaction(
  transaction: TransactionSummary,
): TransactionLabels {
  const { details, isCredit, counterparty } = transaction;
  const assetName = getAssetName(transaction.assetCode);
  // Under "Money returned", "to" would name the wrong recipient of the refund.
  const preposition = isVoid(transaction) ? "meant for" : "to";

  switch (details.kind) {
    case "trade":
      return describeTrade(transaction);
    case "withdrawal": {
      const account = `${details.bankName} ${maskNumber(details.accountNumber)}`;
      return {
        title: `To ${account}`,
        completedHeading: "Withdrawal paid",
        caption: `${preposition} ${details.accountName} · ${account}`,
      };
    }
    case "funding":
      return {
        title:
          details.method === "ussd"
            ? joinParts("USSD", details.bankName)
            : "Bank transfer",
        completedHeading: "Wallet funded",
        caption: details.method === "ussd" ? "by USSD" : "by bank transfer",
      };
    case "chain":
      return isCredit
        ? {
            title: isVoid(transaction)
              ? `${assetName} didn’t arrive`
              : `Received ${assetName}`,
            completedHeading: `${assetName} received`,
            caption: `${preposition} your ${assetName} address`,
          }
        : {
            title: isVoid(transaction)
              ? `${assetName} not sent`
              : `Sent ${assetName}`,
            completedHeading: `${assetName} sent`,
            caption: `${preposition} ${shortenIdentifier(details.address)}`,
          };
    case "transfer":
      return isCredit
        ? {
            title: `From ${counterparty}`,
            completedHeading: "Money received",
            caption: `from ${counterparty} on Canji`,
          }
        : {
            title: `To ${counterparty}`,
            completedHeading: "Money sent",
            caption: `${preposition} ${counterparty} on Canji`,
          };
    case "bill":
      return describeBill(details);
    case "remittance":
      return {
        title: `From ${counterparty ?? "abroad"}`,
        completedHeading: "Money received",
        caption: `from ${counterparty ?? "abroad"} by PayPal`,
      };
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
  assetCode,
  toAssetCode,
}: TransactionSummary): TransactionLabels {
  const targetName = getAssetName(toAssetCode ?? assetCode);
  const caption = `added to your ${targetName} balance`;
  if (type === "buy") {
    return {
      title: `Bought ${targetName}`,
      completedHeading: `You bought ${targetName}`,
      caption,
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

function describeBill(details: BillDetails): TransactionLabels {
  const { category, providerName } = details;
  return {
    title: isPhoneCategory(category)
      ? `${providerName} ${category}`
      : providerName,
    completedHeading: BILL_HEADINGS[category] ?? "Bill paid",
    caption: joinParts(providerName, describeBillAccount(details)),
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

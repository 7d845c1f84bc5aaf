import type { BillDetails, TransactionSummary } from "@canji/api-client";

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
  const preposition = transaction.status === "reversed" ? "meant for" : "to";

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
            title: `Received ${assetName}`,
            completedHeading: `${assetName} received`,
            caption: `to your ${assetName} address`,
          }
        : {
            title: `Sent ${assetName}`,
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
      return isCredit
        ? {
            title: `${details.planName} payout`,
            completedHeading: "Investment paid out",
            caption: `from ${details.planName}`,
          }
        : {
            title: `Invested in ${details.planName}`,
            completedHeading: "Investment started",
            caption: `in ${details.planName}`,
          };
    case "loan":
      return isCredit
        ? {
            title: "Loan received",
            completedHeading: "Loan received",
            caption: "to your Naira balance",
          }
        : {
            title: "Loan repayment",
            completedHeading: "Repayment made",
            caption: details.isAutomatic
              ? "from your deposit, for your overdue loan"
              : "towards your loan",
          };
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
      return { label: "Reversed", tone: "info" };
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
      completedHeading: "Purchase complete",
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

import type {
  BillDetails,
  ChainDetails,
  FundingDetails,
  TransactionSummary,
  TransferDetails,
  WithdrawalDetails,
} from "@canji/api-client";

import { describeBankAccount } from "@/features/money/bankAccounts/accountNumber";
import { getAssetName } from "@/utils/currencies";
import { isolateText, joinParts, shortenIdentifier } from "@/utils/formatText";

import { describeBillAccount, isPhoneCategory } from "./billLabels";
import { getCounterpartyName } from "./counterparty";

export type TransactionLabels = {
  /** The title of the transaction's row in a list. It can contain a nickname. */
  title: string;
  /** The line under `title`. It can contain a nickname too. */
  subtitle?: string;
  /** The heading of the receipt once the transaction is completed. */
  completedHeading: string;
  /** The line under the amount. */
  caption: string;
};

const BILL_HEADINGS = {
  airtime: "Airtime sent",
  data: "Data sent",
  electricity: "Electricity paid",
  tv: "Subscription paid",
};

export function describeWithdrawal(
  transaction: TransactionSummary,
  { bankName, accountNumber, accountName, narration }: WithdrawalDetails,
  isVoid: boolean,
): TransactionLabels {
  const account = describeBankAccount({ bankName, accountNumber });
  return {
    title: `To ${getCounterpartyName(transaction)}`,
    subtitle: narration ? joinParts(bankName, isolateText(narration)) : account,
    completedHeading: "Withdrawal paid",
    caption: `${getPreposition(isVoid)} ${isolateText(accountName)} · ${account}`,
  };
}

export function describeFunding(
  transaction: TransactionSummary,
  { method, bankName, senderName, narration }: FundingDetails,
): TransactionLabels {
  const completedHeading = "Wallet funded";
  if (method === "ussd") {
    return {
      title: joinParts("USSD", bankName),
      completedHeading,
      caption: "by USSD",
    };
  }
  const name = getCounterpartyName(transaction);
  return {
    title: name ? `From ${name}` : "Bank transfer",
    subtitle: joinParts(bankName, narration && isolateText(narration)),
    completedHeading,
    caption: senderName
      ? `from ${isolateText(senderName)} by bank transfer`
      : "by bank transfer",
  };
}

export function describeChainPayment(
  { assetCode, isCredit, nickname }: TransactionSummary,
  { address }: ChainDetails,
  isVoid: boolean,
): TransactionLabels {
  const assetName = getAssetName(assetCode);
  if (isCredit) {
    return {
      title: isVoid ? `${assetName} didn’t arrive` : `Received ${assetName}`,
      completedHeading: `${assetName} received`,
      caption: `${getPreposition(isVoid)} your ${assetName} address`,
    };
  }
  const label = nickname && isolateText(nickname);
  const shortAddress = shortenIdentifier(address);
  const sentTitle = label ? `To ${label}` : `Sent ${assetName}`;
  return {
    title: isVoid ? `${assetName} not sent` : sentTitle,
    subtitle: isVoid && label ? label : shortAddress,
    completedHeading: `${assetName} sent`,
    caption: `${getPreposition(isVoid)} ${shortAddress}`,
  };
}

export function describeTransfer(
  transaction: TransactionSummary,
  { note }: TransferDetails,
  isVoid: boolean,
): TransactionLabels {
  const { isCredit, counterparty } = transaction;
  return {
    title: `${isCredit ? "From" : "To"} ${getCounterpartyName(transaction)}`,
    subtitle: joinParts("Canji", note && isolateText(note)),
    completedHeading: isCredit ? "Money received" : "Money sent",
    caption: `${isCredit ? "from" : getPreposition(isVoid)} ${isolateText(counterparty ?? "someone")} on Canji`,
  };
}

export function describeRemittance({
  counterparty,
}: TransactionSummary): TransactionLabels {
  const sender = isolateText(counterparty ?? "abroad");
  return {
    title: `From ${sender}`,
    subtitle: "PayPal",
    completedHeading: "Money received",
    caption: `from ${sender} by PayPal`,
  };
}

export function describeBill(
  { nickname }: TransactionSummary,
  details: BillDetails,
): TransactionLabels {
  const { category, providerName } = details;
  const product = isPhoneCategory(category)
    ? `${providerName} ${category}`
    : providerName;
  const account = describeBillAccount(details);
  return {
    title: nickname ? isolateText(nickname) : product,
    subtitle: nickname ? product : account,
    completedHeading: BILL_HEADINGS[category] ?? "Bill paid",
    caption: joinParts(providerName, account),
  };
}

/** Under "Money returned", "to" would name the wrong recipient of the refund. */
function getPreposition(isVoid: boolean): string {
  return isVoid ? "meant for" : "to";
}

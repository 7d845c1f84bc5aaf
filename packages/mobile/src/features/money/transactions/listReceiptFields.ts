import type {
  AssetCode,
  TransactionSummary,
  WithdrawalDetails,
} from "@canji/api-client";

import { getNetworkName } from "@/utils/currencies";
import { isPositive } from "@/utils/decimal";
import {
  formatExactAmount,
  formatPercent,
  formatRate,
} from "@/utils/formatAmount";
import { formatDate, formatDateTime } from "@/utils/formatDate";
import type { TradeFee } from "@/utils/formatFee";

import { formatCustomerRef, getCustomerRefLabel } from "./billLabels";

export type ReceiptField =
  | { label: string; text: string; isCopyable?: boolean; hasAmounts?: boolean }
  | { label: string; amount: string; code: AssetCode };

type FeeFormatter = (fee: TradeFee) => string;

type TransactionKind = TransactionSummary["details"]["kind"];

const EXTERNAL_REF_LABELS: Partial<Record<TransactionKind, string>> = {
  chain: "Transaction hash",
  funding: "Session ID",
  remittance: "PayPal ID",
  withdrawal: "Session ID",
};

/** The facts of a transaction, for its Result and its detail view. */
export function listReceiptFields(
  transaction: TransactionSummary,
  formatTradeFee: FeeFormatter,
): ReceiptField[] {
  const fields: ReceiptField[] = [
    ...listKindFields(transaction, formatTradeFee),
    ...listExactAmounts(transaction),
    { label: "Date", text: formatDateTime(transaction.createdAt) },
    { label: "Reference", text: transaction.reference, isCopyable: true },
    ...listExternalFields(transaction),
  ];
  return fields.filter((field) => !("text" in field) || field.text !== "");
}

/** Every decimal of an amount that the rest of the receipt truncates. */
function listExactAmounts(transaction: TransactionSummary): ReceiptField[] {
  const { details } = transaction;
  const legs = [
    { amount: transaction.amount, code: transaction.assetCode },
    details.kind === "withdrawal"
      ? { amount: details.soldAmount, code: details.soldAssetCode }
      : { amount: transaction.toAmount, code: transaction.toAssetCode },
  ];
  return legs.flatMap(({ amount, code }) => {
    const text = amount && code && formatExactAmount(amount, code);
    return text
      ? [{ label: "Exact amount", text, isCopyable: true, hasAmounts: true }]
      : [];
  });
}

function listExternalFields({
  details,
  externalRef,
}: TransactionSummary): ReceiptField[] {
  const label = EXTERNAL_REF_LABELS[details.kind];
  return label && externalRef
    ? [{ label, text: externalRef, isCopyable: true }]
    : [];
}

function listKindFields(
  {
    type,
    details,
    amount,
    assetCode: code,
    toAssetCode,
    fee,
    isCredit,
    status,
  }: TransactionSummary,
  formatTradeFee: FeeFormatter,
): ReceiptField[] {
  switch (details.kind) {
    case "trade":
      return [
        // The caption of a purchase already states what was paid.
        ...(type === "buy" ? [] : [{ label: "You paid", amount, code }]),
        ...listTradeTerms(
          details.rate,
          {
            fromAsset: code,
            fromAmount: amount,
            toAsset: toAssetCode ?? code,
            feeAmount: fee,
            feePct: details.feePct,
          },
          formatTradeFee,
        ),
      ];
    case "withdrawal":
      return [
        { label: "Account number", text: details.accountNumber },
        { label: "Narration", text: details.narration ?? "" },
        ...(listSaleFields(details, formatTradeFee) ?? [
          { label: "Fee", amount: fee, code },
        ]),
      ];
    case "funding":
      return [
        { label: "From", text: details.senderName ?? "" },
        { label: "Bank", text: details.bankName ?? "" },
        { label: "Account number", text: details.senderAccountNumber ?? "" },
        { label: "Narration", text: details.narration ?? "" },
      ];
    case "chain":
      return [
        { label: "Network", text: getNetworkName(details.network) },
        { label: "Address", text: details.address, isCopyable: true },
        ...(isCredit ? [] : [{ label: "Network fee", amount: fee, code }]),
      ];
    case "transfer":
      return [
        { label: "Address", text: details.address ?? "", isCopyable: true },
        { label: "Note", text: details.note ?? "" },
        ...(isCredit ? [] : [{ label: "Fee", amount: fee, code }]),
      ];
    case "bill":
      return [
        { label: "Customer", text: details.customerName ?? "" },
        {
          label: getCustomerRefLabel(details.category),
          text: formatCustomerRef(details),
        },
        { label: "Plan", text: details.planName ?? "" },
        {
          label: "Units",
          text: status === "completed" ? (details.units ?? "") : "",
        },
      ];
    case "remittance":
      return [
        { label: "They sent", amount: details.grossAmount, code },
        { label: "PayPal’s fee", amount: details.paypalFee, code },
        ...(isPositive(details.refundedAmount)
          ? [
              {
                label: "Returned to sender",
                amount: details.refundedAmount,
                code,
              },
            ]
          : []),
        ...(details.shortfall
          ? [
              {
                label: "Not covered by your balance",
                amount: details.shortfall,
                code,
              },
            ]
          : []),
      ];
    case "investment":
      return [
        {
          label: "Rate",
          text: `${formatPercent(details.annualRatePct)} a year`,
        },
        {
          label: isCredit ? "Interest earned" : "Interest at maturity",
          amount: details.interest,
          code,
        },
        {
          label: "Pays out on",
          text: isCredit ? "" : formatDate(details.maturesAt),
        },
      ];
    case "loan":
      return [
        { label: "Left to repay", amount: details.outstandingAfter, code },
        { label: "Loan due", text: formatDate(details.dueAt) },
      ];
    case "adjustment":
    default:
      return [];
  }
}

/** Returns null for a withdrawal that was paid from the Naira balance. */
function listSaleFields(
  { soldAmount, soldAssetCode, saleTerms }: WithdrawalDetails,
  formatTradeFee: FeeFormatter,
): ReceiptField[] | null {
  if (!soldAmount || !soldAssetCode) {
    return null;
  }
  const source = {
    label: "Paid with",
    amount: soldAmount,
    code: soldAssetCode,
  };
  if (!saleTerms) {
    return [source];
  }
  const fee: TradeFee = {
    fromAsset: soldAssetCode,
    fromAmount: soldAmount,
    toAsset: "NGN",
    feeAmount: saleTerms.feeNgn,
    feePct: saleTerms.feePct,
  };
  return [source, ...listTradeTerms(saleTerms.rate, fee, formatTradeFee)];
}

function listTradeTerms(
  rate: string,
  fee: TradeFee,
  formatTradeFee: FeeFormatter,
): ReceiptField[] {
  return [
    { label: "Rate", text: formatRate(rate, fee.fromAsset, fee.toAsset) },
    {
      label: `Fee (${formatPercent(fee.feePct)})`,
      text: formatTradeFee(fee),
      hasAmounts: true,
    },
  ];
}

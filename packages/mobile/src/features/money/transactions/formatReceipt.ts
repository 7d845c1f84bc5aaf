import type { TransactionSummary } from "@canji/api-client";

import { formatAmount } from "@/utils/formatAmount";

import {
  describeStatus,
  describeTransaction,
  isVoid,
} from "./describeTransaction";
import { listReceiptFields, type ReceiptField } from "./listReceiptFields";

export function formatReceipt(transaction: TransactionSummary): string {
  const { title, caption } = describeTransaction(transaction);
  const { details, amount, assetCode, toAmount, toAssetCode } = transaction;
  const tokens =
    details.kind === "bill" && !isVoid(transaction) ? details.tokens : [];
  const fields: ReceiptField[] = [
    { label: "Status", text: describeStatus(transaction).label },
    ...tokens.map(({ label, value }) => ({ label, text: value })),
    ...listReceiptFields(transaction),
  ];

  return [
    `Canji receipt: ${title}`,
    `${formatAmount(toAmount ?? amount, toAssetCode ?? assetCode, { precision: "full" })} ${caption}`,
    "",
    ...fields.map(
      (field) =>
        `${field.label}: ${"text" in field ? field.text : formatAmount(field.amount, field.code, { precision: "full" })}`,
    ),
  ].join("\n");
}

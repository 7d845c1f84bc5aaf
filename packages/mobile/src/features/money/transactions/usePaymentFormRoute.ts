import {
  useGetRepeatablePaymentQuery,
  type TransactionSummary,
} from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query";

import type { LinkRoute } from "@/routes/links";

/** Returns the form that makes an outgoing payment again, with its payee, amount and note. */
export function usePaymentFormRoute({
  id,
  isCredit,
  assetCode,
  amount,
  nickname,
  details,
}: TransactionSummary): LinkRoute | undefined {
  // Details hold neither a biller's codes nor a customer's phone number.
  const needsPayment =
    !isCredit && (details.kind === "bill" || details.kind === "transfer");
  const payment = useGetRepeatablePaymentQuery(
    needsPayment ? { transactionId: id } : skipToken,
  ).currentData?.payment;

  if (isCredit) {
    return undefined;
  }
  if (details.kind === "withdrawal") {
    return {
      name: "Withdraw",
      params: {
        // A returned cash-out's coin stays sold, so the form always starts from Naira.
        sourceAsset: "NGN",
        bankAccount: { ...details, nickname, canBeUnsaved: true },
        amount,
        narration: details.narration ?? undefined,
      },
    };
  }
  if (
    (details.kind === "chain" || details.kind === "transfer") &&
    details.address
  ) {
    const { address, network } = details;
    return {
      name: "Send",
      params: { assetCode, address, network: network ?? undefined, amount },
    };
  }
  if (payment?.kind === "bill") {
    return {
      name: "PayBill",
      params: {
        category: payment.category,
        previousBill: { ...payment, nickname },
      },
    };
  }
  if (payment?.kind === "transfer") {
    const { recipientPhone: phone, note } = payment;
    return {
      name: "Transfer",
      params: { assetCode, phone, amount, note: note ?? undefined },
    };
  }
}

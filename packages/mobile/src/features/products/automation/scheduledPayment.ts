import type {
  AssetCode,
  Frequency,
  ScheduledPayment,
  ScheduleRequest,
} from "@canji/api-client";

import {
  describeBillAccount,
  describeBillProduct,
} from "@/features/money/transactions/billLabels";
import { getAssetName } from "@/utils/currencies";
import { joinParts } from "@/utils/formatText";
import { formatNationalPhone } from "@/utils/phone";

import { getFrequencyLabel } from "./recurrence";

/** Returns what one occurrence takes from the wallet. */
export function getCost(payment: ScheduledPayment): {
  amount: string;
  code: AssetCode;
} {
  return payment.kind === "transfer"
    ? { amount: payment.amount, code: payment.assetCode }
    : { amount: payment.amountNgn ?? "0", code: "NGN" };
}

export function replaceAmount(
  payment: ScheduledPayment,
  amount: string,
): ScheduledPayment {
  return payment.kind === "transfer"
    ? { ...payment, amount }
    : { ...payment, amountNgn: amount };
}

/** Names the coin that is bought, or whom the payment goes to. */
export function getPaymentName(payment: ScheduledPayment): string {
  switch (payment.kind) {
    case "buy":
      return getAssetName(payment.assetCode);
    case "bill":
      return describeBillProduct(payment);
    case "withdrawal":
      return payment.bankAccount.accountName;
    case "transfer":
      return payment.recipientName;
    default:
      return "Payment";
  }
}

/** The line under `getPaymentName` that identifies the account. */
export function describePaymentAccount(
  payment: ScheduledPayment,
): string | undefined {
  switch (payment.kind) {
    case "bill":
      return describeBillAccount(payment);
    case "withdrawal":
      return joinParts(
        payment.bankAccount.bankName,
        payment.bankAccount.accountNumber,
      );
    case "transfer":
      return formatNationalPhone(payment.recipientPhone);
    case "buy":
      return "Bought with your Naira";
    default:
      return undefined;
  }
}

export function getPaymentNoun(payment: ScheduledPayment): string {
  return payment.kind === "buy" ? "buy" : "payment";
}

export function buildPaymentRequest(
  payment: ScheduledPayment,
): ScheduleRequest["payment"] {
  switch (payment.kind) {
    case "bill": {
      const { kind, category, providerCode, customerRef, planCode, amountNgn } =
        payment;
      return {
        kind,
        category,
        providerCode,
        customerRef,
        meterType: payment.meterType ?? undefined,
        ...(planCode
          ? { planCode, expectedPriceNgn: amountNgn }
          : { amountNgn }),
      };
    }
    case "withdrawal": {
      const { kind, bankAccountId, amountNgn, narration } = payment;
      return { kind, bankAccountId, amountNgn, narration };
    }
    case "transfer": {
      const { kind, recipientPhone, assetCode, amount, note } = payment;
      return { kind, recipientPhone, assetCode, amount, note };
    }
    case "buy":
    default:
      return payment;
  }
}

/** "Bitcoin, monthly" for a buy, and "Monthly" above the rows that name a payee. */
export function getRepeatLabel(
  payment: ScheduledPayment,
  frequency: Frequency,
): string {
  const frequencyLabel = getFrequencyLabel(frequency);
  return payment.kind === "buy"
    ? `${getPaymentName(payment)}, ${frequencyLabel.toLowerCase()}`
    : frequencyLabel;
}

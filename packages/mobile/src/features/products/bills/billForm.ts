import type {
  BillCategory,
  BillProviderResponse,
  MeterType,
  RecentBillResponse,
} from "@canji/api-client";
import * as z from "zod/mini";

import {
  formatCustomerRef,
  isPhoneCategory,
} from "@/features/money/transactions/billLabels";
import { describeInvalidPhone, normalizePhone } from "@/utils/phone";

const ACCOUNT_NUMBER_PATTERN = /^[0-9A-Z/]{10,30}$/;

export type BillFormValues = {
  /** The code is empty until the user picks a provider. */
  providerCode: string;
  customerRef: string;
  meterType: MeterType;
  planCode: string;
};

export function getDefaultValues(
  bill: RecentBillResponse | undefined,
): BillFormValues {
  return {
    providerCode: "",
    customerRef: bill ? formatCustomerRef(bill) : "",
    meterType: bill?.meterType ?? "prepaid",
    planCode: bill?.planCode ?? "",
  };
}

/** An empty field is not an error: it only keeps Review disabled. */
export function createBillSchema(category: BillCategory) {
  return z.object({
    providerCode: z.string(),
    meterType: z.enum(["prepaid", "postpaid"]),
    planCode: z.string(),
    customerRef: z.string().check(
      z.refine(
        (text) => text === "" || parseCustomerRef(category, text) !== null,
        {
          error: ({ input }) =>
            describeInvalidCustomerRef(category, String(input)),
        },
      ),
    ),
  });
}

/** Returns an E.164 number or an account number without separators, or null if it is incomplete. */
export function parseCustomerRef(
  category: BillCategory,
  text: string,
): string | null {
  if (isPhoneCategory(category)) {
    const phone = normalizePhone(text);
    return phone?.startsWith("+234") ? phone : null;
  }
  const accountNumber = text.toUpperCase().replace(/[^0-9A-Z/]/g, "");
  return ACCOUNT_NUMBER_PATTERN.test(accountNumber) ? accountNumber : null;
}

function describeInvalidCustomerRef(
  category: BillCategory,
  text: string,
): string {
  if (!isPhoneCategory(category)) {
    return "Enter the whole number. It has 10 or more digits.";
  }
  return normalizePhone(text) === null
    ? describeInvalidPhone(text)
    : "Enter a Nigerian mobile number.";
}

/** Returns the network that issued a whole or partly typed number, which may since have ported. */
export function findNetworkByPrefix(
  networks: BillProviderResponse[],
  phoneText: string,
): BillProviderResponse | undefined {
  const nationalDigits = phoneText.replace(/\D/g, "").replace(/^(234)?0?/, "0");
  return networks.find(({ phonePrefixes }) =>
    phonePrefixes.some((prefix) => nationalDigits.startsWith(prefix)),
  );
}

import type { BillCategory } from "@canji/api-client";

import { maskNumber } from "@/utils/formatText";
import { formatNationalPhone } from "@/utils/phone";

type BillAccount = { category: BillCategory; customerRef: string };

export const CATEGORY_TITLES: Record<BillCategory, string> = {
  airtime: "Airtime",
  data: "Data",
  electricity: "Electricity",
  tv: "TV",
};

const CUSTOMER_REF_LABELS: Record<BillCategory, string> = {
  airtime: "Phone number",
  data: "Phone number",
  electricity: "Meter number",
  tv: "Smartcard number",
};

export function getCustomerRefLabel(category: BillCategory): string {
  return CUSTOMER_REF_LABELS[category] ?? "Number";
}

export function isPhoneCategory(category: BillCategory): boolean {
  return category === "airtime" || category === "data";
}

/** "0803 123 4567" or "45028814471" */
export function formatCustomerRef({
  category,
  customerRef,
}: BillAccount): string {
  return isPhoneCategory(category)
    ? formatNationalPhone(customerRef)
    : customerRef;
}

/** "0803 123 4567" or "Meter ··4471" */
export function describeBillAccount({
  category,
  customerRef,
}: BillAccount): string {
  switch (category) {
    case "airtime":
    case "data":
      return formatNationalPhone(customerRef);
    case "electricity":
      return `Meter ${maskNumber(customerRef)}`;
    case "tv":
      return `Smartcard ${maskNumber(customerRef)}`;
    default:
      return maskNumber(customerRef);
  }
}

/** "MTN airtime", "GOtv Max" or "Ikeja Electric" */
export function describeBillProduct({
  category,
  providerName,
  planName,
}: {
  category: BillCategory;
  providerName: string;
  planName?: string | null;
}): string {
  const product = category === "airtime" ? "airtime" : planName;
  return product ? `${providerName} ${product}` : providerName;
}

/** "4821 0937 5516 2284 7703", with en spaces because the display font's space is narrow. */
export function formatToken(digits: string): string {
  return digits.replace(/(\d{4})(?=\d)/g, "$1\u2002");
}

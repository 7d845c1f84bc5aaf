import type { BillCategory, RecentBillResponse } from "@canji/api-client";

import type { Timing } from "./automation";

/** A recent bill, or one from a receipt, which names its provider and plan but has no codes. */
export type PreviousBill = Partial<RecentBillResponse> &
  Pick<
    RecentBillResponse,
    "category" | "providerName" | "customerRef" | "amountNgn"
  >;

export type BillsParamList = {
  PayBill: {
    category: BillCategory;
    previousBill?: PreviousBill;
    initialValues?: { customerRef: string; amount: string };
    timing?: Timing;
  };
};

import type { BillCategory, RecentBillResponse } from "@canji/api-client";

import type { Timing } from "./automation";

export type BillsParamList = {
  PayBill: {
    category: BillCategory;
    previousBill?: RecentBillResponse;
    initialValues?: { customerRef: string; amount: string };
    timing?: Timing;
  };
};

import type { BillCategory, RecentBillResponse } from "@canji/api-client";

export type BillsParamList = {
  PayBill: {
    category: BillCategory;
    previousBill?: RecentBillResponse;
    initialValues?: { customerRef: string; amount: string };
  };
};

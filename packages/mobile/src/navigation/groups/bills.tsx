import type { BillCategory, RecentBillResponse } from "@canji/api-client";

import { PayBillScreen } from "@/features/bills/PayBillScreen";

import { RootStack } from "../RootStack";

export type BillsParamList = {
  PayBill: {
    category: BillCategory;
    previousBill?: RecentBillResponse;
    initialValues?: { customerRef: string; amount: string };
  };
};

export const billsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PayBill" component={PayBillScreen} />
  </RootStack.Group>
);

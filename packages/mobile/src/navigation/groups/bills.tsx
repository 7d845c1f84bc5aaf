import { RootStack } from "../RootStack";

export type BillsParamList = {
  PayBill: { category: "tv" | "electricity" | "airtime" | "data" };
};

export const billsScreens = <RootStack.Group>{null}</RootStack.Group>;

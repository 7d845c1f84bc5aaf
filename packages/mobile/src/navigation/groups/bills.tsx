import { PayBillScreen } from "@/features/products/bills/PayBillScreen";
import { RootStack } from "@/navigation/RootStack";

export const billsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PayBill" component={PayBillScreen} />
  </RootStack.Group>
);

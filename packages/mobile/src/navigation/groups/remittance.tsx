import { RemittanceScreen } from "@/features/products/remittance/RemittanceScreen";
import { RemittanceTransferScreen } from "@/features/products/remittance/RemittanceTransferScreen";
import { RootStack } from "@/navigation/RootStack";

export const remittanceScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Remittance" component={RemittanceScreen} />
    <RootStack.Screen
      name="RemittanceTransfer"
      component={RemittanceTransferScreen}
    />
  </RootStack.Group>
);

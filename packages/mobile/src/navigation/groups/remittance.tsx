import { RemittanceScreen } from "@/features/remittance/RemittanceScreen";
import { RemittanceTransferScreen } from "@/features/remittance/RemittanceTransferScreen";

import { RootStack } from "../RootStack";

export type RemittanceParamList = {
  Remittance: undefined;
  RemittanceTransfer: { transferId: string };
};

export const remittanceScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Remittance" component={RemittanceScreen} />
    <RootStack.Screen
      name="RemittanceTransfer"
      component={RemittanceTransferScreen}
    />
  </RootStack.Group>
);

import { RootStack } from "../RootStack";

export type RemittanceParamList = {
  Remittance: undefined;
  RemittanceTransfer: { transferId: string };
};

export const remittanceScreens = <RootStack.Group>{null}</RootStack.Group>;

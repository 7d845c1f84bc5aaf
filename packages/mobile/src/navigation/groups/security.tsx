import { RootStack } from "../RootStack";

export type SecurityParamList = {
  Profile: undefined;
  ChangePin: undefined;
  ForgotPin: undefined;
  Devices: undefined;
};

export const securityScreens = <RootStack.Group>{null}</RootStack.Group>;

import { RootStack } from "../RootStack";

export type SignedOutParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
};

export const signedOutScreens = <RootStack.Group>{null}</RootStack.Group>;

import { RootStack } from "../RootStack";

export type IdentityParamList = { Identity: undefined };

export const identityScreens = <RootStack.Group>{null}</RootStack.Group>;

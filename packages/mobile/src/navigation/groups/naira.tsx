import type { AssetCode } from "@canji/api-client";

import { RootStack } from "../RootStack";

export type NairaParamList = {
  Fund: undefined;
  Withdraw: { sourceAsset?: AssetCode } | undefined;
  BankAccounts: undefined;
};

export const nairaScreens = <RootStack.Group>{null}</RootStack.Group>;

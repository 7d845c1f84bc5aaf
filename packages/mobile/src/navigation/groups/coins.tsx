import type { AssetCode } from "@canji/api-client";

import { RootStack } from "../RootStack";

export type CoinsParamList = {
  Send: { assetCode?: AssetCode } | undefined;
  Receive: { assetCode?: AssetCode } | undefined;
  AddressBook: undefined;
};

export const coinsScreens = <RootStack.Group>{null}</RootStack.Group>;

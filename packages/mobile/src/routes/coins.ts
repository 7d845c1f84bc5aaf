import type {
  AddressBookEntryResponse,
  AssetCode,
  Network,
} from "@canji/api-client";

import type { Timing } from "./automation";

type AddressParams = {
  assetCode?: AssetCode;
  address?: string;
  network?: Network;
};

export type CoinsParamList = {
  Send: (AddressParams & { amount?: string }) | undefined;
  Transfer: {
    assetCode?: AssetCode;
    phone?: string;
    amount?: string;
    note?: string;
    timing?: Timing;
  };
  Receive: { assetCode?: AssetCode } | undefined;
  AddressBook: undefined;
  AddAddress: AddressParams | undefined;
  SavedAddress: { entry: AddressBookEntryResponse };
};

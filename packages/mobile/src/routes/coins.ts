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

export type ReceiveMethod = "naira" | "coins" | "paypal";
export type TransferMode = "pay" | "request";

export type CoinsParamList = {
  Send: (AddressParams & { amount?: string }) | undefined;
  Transfer: {
    mode?: TransferMode;
    assetCode?: AssetCode;
    phone?: string;
    amount?: string;
    note?: string;
    timing?: Timing;
  };
  /** `assetCode` is a coin. With neither parameter, the last chosen method opens. */
  Receive: { assetCode?: AssetCode; method?: ReceiveMethod } | undefined;
  AddressBook: undefined;
  AddAddress: AddressParams | undefined;
  SavedAddress: { entry: AddressBookEntryResponse };
};

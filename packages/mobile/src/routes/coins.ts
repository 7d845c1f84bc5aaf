import type { AddressBookEntryResponse, AssetCode } from "@canji/api-client";

export type CoinsParamList = {
  Send:
    { assetCode?: AssetCode; address?: string; amount?: string } | undefined;
  Transfer: {
    assetCode?: AssetCode;
    phone?: string;
    amount?: string;
    note?: string;
  };
  Receive: { assetCode?: AssetCode } | undefined;
  AddressBook: undefined;
  AddAddress: { assetCode?: AssetCode; address?: string } | undefined;
  SavedAddress: { entry: AddressBookEntryResponse };
};

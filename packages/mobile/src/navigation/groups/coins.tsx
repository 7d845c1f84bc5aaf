import type { AddressBookEntryResponse, AssetCode } from "@canji/api-client";

import { AddAddressScreen } from "@/features/addressBook/AddAddressScreen";
import { AddressBookScreen } from "@/features/addressBook/AddressBookScreen";
import { SavedAddressScreen } from "@/features/addressBook/SavedAddressScreen";
import { ReceiveScreen } from "@/features/receive/ReceiveScreen";
import { SendScreen } from "@/features/send/SendScreen";
import { TransferScreen } from "@/features/transfer/TransferScreen";

import { RootStack } from "../RootStack";

export type CoinsParamList = {
  Send: { assetCode?: AssetCode; address?: string } | undefined;
  Transfer: { assetCode?: AssetCode; phone?: string };
  Receive: { assetCode?: AssetCode } | undefined;
  AddressBook: undefined;
  AddAddress: { assetCode?: AssetCode; address?: string } | undefined;
  SavedAddress: { entry: AddressBookEntryResponse };
};

export const coinsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Send" component={SendScreen} />
    <RootStack.Screen name="Transfer" component={TransferScreen} />
    <RootStack.Screen name="Receive" component={ReceiveScreen} />
    <RootStack.Screen name="AddressBook" component={AddressBookScreen} />
    <RootStack.Screen name="AddAddress" component={AddAddressScreen} />
    <RootStack.Screen name="SavedAddress" component={SavedAddressScreen} />
  </RootStack.Group>
);

import { AddAddressScreen } from "@/features/money/addressBook/AddAddressScreen";
import { AddressBookScreen } from "@/features/money/addressBook/AddressBookScreen";
import { SavedAddressScreen } from "@/features/money/addressBook/SavedAddressScreen";
import { ReceiveScreen } from "@/features/products/receive/ReceiveScreen";
import { SendScreen } from "@/features/products/send/SendScreen";
import { TransferScreen } from "@/features/products/transfer/TransferScreen";
import { RootStack } from "@/navigation/RootStack";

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

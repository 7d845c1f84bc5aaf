import {
  useListAddressBookEntriesQuery,
  type TransactionSummary,
} from "@canji/api-client";

import { MenuGroup, MenuRow } from "@/components/Menu";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { findEntry } from "./findEntry";

/** Shows only for a send to an address that is not in the address book. */
export function SaveAddressLink({
  transaction: { type, status, assetCode, details },
}: {
  transaction: TransactionSummary;
}) {
  const navigation = useAppNavigation();
  const isSent = type === "send" && status !== "reversed";
  const address = isSent && "address" in details ? details.address : null;
  const network =
    "network" in details ? (details.network ?? undefined) : undefined;
  const { data } = useListAddressBookEntriesQuery(undefined, {
    skip: !address,
  });

  return address &&
    data &&
    !findEntry(data.items, { assetCode, address, network }) ? (
    <MenuGroup>
      <MenuRow
        icon="book"
        label="Save to address book"
        onPress={() =>
          navigation.navigate("AddAddress", { assetCode, address, network })
        }
      />
    </MenuGroup>
  ) : null;
}

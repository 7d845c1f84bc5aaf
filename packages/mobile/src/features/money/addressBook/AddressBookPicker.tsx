import {
  useListAddressBookEntriesQuery,
  type AddressBookEntryResponse,
  type BalanceResponse,
} from "@canji/api-client";
import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { Chip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { ListSkeleton } from "@/components/Skeleton";
import { VStack } from "@/components/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { AddressBookRow } from "./AddressBookRow";

// On a narrower phone, the full label would not share a row with Paste and Scan.
const MIN_FULL_LABEL_WIDTH = 375;

type AddressBookPickerProps = {
  coin: BalanceResponse;
  onSelect: (address: string) => void;
};

/** A chip that opens the saved addresses of `coin`. */
export function AddressBookPicker({
  coin: { assetCode, asset },
  onSelect,
}: AddressBookPickerProps) {
  const navigation = useAppNavigation();
  const isNarrow = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  const query = useListAddressBookEntriesQuery();
  const data = query.data?.items.filter(
    (entry) => entry.assetCode === assetCode,
  );

  function selectEntry({ address }: AddressBookEntryResponse) {
    setIsOpen(false);
    onSelect(address);
  }

  return (
    <>
      <Chip
        label={isNarrow ? "Saved" : "Address book"}
        icon="book"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Address book"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <QueryView
          query={{ ...query, data }}
          subject="your addresses"
          skeleton={<ListSkeleton rowCount={3} />}
        >
          {(entries) =>
            entries.length === 0 ? (
              <EmptyState
                symbol="person"
                title={`No ${asset.name} addresses yet`}
                message="Save an address once, and you won’t have to paste it again."
                action={{
                  label: "Add address",
                  onPress: () =>
                    navigation.navigate("AddAddress", { assetCode }),
                }}
              />
            ) : (
              <VStack>
                {entries.map((entry) => (
                  <AddressBookRow
                    key={entry.id}
                    entry={entry}
                    onPress={selectEntry}
                  />
                ))}
              </VStack>
            )
          }
        </QueryView>
      </Sheet>
    </>
  );
}

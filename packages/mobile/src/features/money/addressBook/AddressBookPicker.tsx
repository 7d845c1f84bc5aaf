import {
  useListAddressBookEntriesQuery,
  type AddressBookEntryResponse,
  type BalanceResponse,
} from "@canji/api-client";
import { useEffect, useEffectEvent, useState } from "react";
import { useWindowDimensions } from "react-native";

import { Button } from "@/components/Button";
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
  onSelect: (entry: AddressBookEntryResponse) => void;
};

/** A chip that opens the saved addresses of `coin`. An address that is added from it is then selected. */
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
  const [idsBeforeAdding, setIdsBeforeAdding] = useState<string[]>();
  const addedEntry =
    idsBeforeAdding &&
    query.data?.items.find(({ id }) => !idsBeforeAdding.includes(id));
  const addAction = {
    label: "Add address",
    onPress: () => {
      setIdsBeforeAdding(query.data?.items.map(({ id }) => id));
      navigation.navigate("AddAddress", { assetCode });
    },
  };

  const selectAddedEntry = useEffectEvent(
    () => addedEntry && onSelect(addedEntry),
  );
  useEffect(() => {
    selectAddedEntry();
  }, [addedEntry?.id]);

  function selectEntry(entry: AddressBookEntryResponse) {
    setIsOpen(false);
    onSelect(entry);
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
                action={addAction}
              />
            ) : (
              <VStack gap="xs">
                {entries.map((entry) => (
                  <AddressBookRow
                    key={entry.id}
                    entry={entry}
                    onPress={selectEntry}
                  />
                ))}
                <Button
                  {...addAction}
                  icon="plus"
                  variant="secondary"
                  size="small"
                />
              </VStack>
            )
          }
        </QueryView>
      </Sheet>
    </>
  );
}

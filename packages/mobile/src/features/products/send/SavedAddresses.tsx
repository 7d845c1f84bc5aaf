import { useListAddressBookEntriesQuery } from "@canji/api-client";

import { InlineEmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { ListSkeleton } from "@/components/Skeleton";
import { AddressBookRow } from "@/features/money/addressBook/AddressBookRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";

const MAX_ROW_COUNT = 3;

export function SavedAddresses() {
  const navigation = useAppNavigation();
  const query = useListAddressBookEntriesQuery();
  const addAction = {
    label: "Add address",
    onPress: () => navigation.navigate("AddAddress"),
  };
  const seeAllAction = {
    label: "See all",
    onPress: () => navigation.navigate("AddressBook"),
  };

  return (
    <QueryView
      query={query}
      subject="your addresses"
      isInline
      skeleton={<ListSkeleton rowCount={2} />}
    >
      {({ items }) =>
        items.length === 0 ? (
          <InlineEmptyState
            symbol="lock"
            title="Save a wallet you trust"
            message="Then pick it by name, with nothing to paste."
            action={addAction}
          />
        ) : (
          <Section title="Saved addresses" action={seeAllAction}>
            {items.slice(0, MAX_ROW_COUNT).map((entry) => (
              <AddressBookRow
                key={entry.id}
                entry={entry}
                onPress={({ assetCode, address, network }) =>
                  navigation.push("Send", { assetCode, address, network })
                }
              />
            ))}
          </Section>
        )
      }
    </QueryView>
  );
}

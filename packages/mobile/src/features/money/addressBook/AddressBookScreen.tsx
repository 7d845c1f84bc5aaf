import { useListAddressBookEntriesQuery } from "@canji/api-client";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { MenuGroup } from "@/components/Menu";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/routes";

import { AddressBookRow } from "./AddressBookRow";

export function AddressBookScreen({ navigation }: ScreenProps<"AddressBook">) {
  const isOnline = useIsOnline();
  const query = useListAddressBookEntriesQuery();
  const addAction = {
    label: "Add address",
    disabled: !isOnline,
    onPress: () => navigation.navigate("AddAddress"),
  };

  return (
    <Screen
      title="Address book"
      onRefresh={query.refetch}
      footer={query.data?.items.length ? <Button {...addAction} /> : undefined}
    >
      <OfflineBanner message="You can change your addresses when you reconnect." />
      <QueryView query={query} subject="your addresses">
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              symbol="person"
              title="No saved addresses"
              message="Save the wallets you send coins to, and pick them by name next time."
              action={addAction}
            />
          ) : (
            <>
              <Text color="textMuted">
                We’ll warn you if you paste an address that only looks like one
                of these.
              </Text>
              <MenuGroup>
                {items.map((entry) => (
                  <AddressBookRow
                    key={entry.id}
                    entry={entry}
                    onPress={() =>
                      navigation.navigate("SavedAddress", { entry })
                    }
                  />
                ))}
              </MenuGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

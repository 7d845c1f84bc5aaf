import {
  useListAddressBookEntriesQuery,
  useListRecentRecipientsQuery,
  type AssetCode,
  type PortfolioResponse,
} from "@canji/api-client";

import { Monogram } from "@/components/Badge";
import { OfflineBanner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { MenuGroup, MenuRow } from "@/components/Menu";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { ListSkeleton } from "@/components/Skeleton";
import { Column, Row } from "@/components/Stack";
import { Tile } from "@/components/Tile";
import { AddressBookRow } from "@/features/addressBook/AddressBookRow";
import { getDefaultCoin } from "@/features/addresses/coins";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { formatPhone } from "@/utils/phone";

const SAVED_ADDRESS_COUNT = 3;

export function SendMenu({
  portfolio,
  assetCode,
}: {
  portfolio: PortfolioResponse;
  assetCode?: AssetCode;
}) {
  const navigation = useAppNavigation();
  return (
    <Screen title="Send" gap="edge">
      <OfflineBanner />
      <Column gap="md">
        <Row gap="md">
          <Tile
            icon="people"
            title="Canji user"
            subtitle="By phone number, instant and free"
            background="linkBackground"
            onPress={() => navigation.navigate("Transfer", { assetCode })}
          />
          <Tile
            icon="send"
            title="Any wallet"
            subtitle="By coin address, with no fee"
            background="accentBackground"
            onPress={() =>
              navigation.push("Send", { assetCode: getDefaultCoin(portfolio) })
            }
          />
        </Row>
        <MenuGroup>
          <MenuRow
            icon="creditCard"
            label="To a bank account"
            onPress={() =>
              navigation.navigate("Withdraw", { sourceAsset: assetCode })
            }
          />
        </MenuGroup>
      </Column>
      <RecentRecipients assetCode={assetCode} />
      <SavedAddresses />
    </Screen>
  );
}

function RecentRecipients({ assetCode }: { assetCode?: AssetCode }) {
  const navigation = useAppNavigation();
  const query = useListRecentRecipientsQuery();
  return (
    <QueryView
      query={query}
      subject="your recent people"
      skeleton={<ListSkeleton rowCount={3} />}
    >
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            symbol="person"
            title="Pay a friend in seconds"
            message="All you need is their phone number. People you pay will show here."
          />
        ) : (
          <Section title="Recent people">
            {items.map(({ phone, displayName, hasVerifiedName }) => (
              <ListRow
                key={phone}
                leading={<Monogram name={displayName} />}
                title={hasVerifiedName ? displayName : formatPhone(phone)}
                subtitle={hasVerifiedName ? formatPhone(phone) : "On Canji"}
                hasChevron
                onPress={() =>
                  navigation.navigate("Transfer", { assetCode, phone })
                }
              />
            ))}
          </Section>
        )
      }
    </QueryView>
  );
}

function SavedAddresses() {
  const navigation = useAppNavigation();
  const entries = useListAddressBookEntriesQuery().data?.items ?? [];
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section
      title="Saved addresses"
      action={{
        label: "See all",
        onPress: () => navigation.navigate("AddressBook"),
      }}
    >
      {entries.slice(0, SAVED_ADDRESS_COUNT).map((entry) => (
        <AddressBookRow
          key={entry.id}
          entry={entry}
          onPress={({ assetCode, address }) =>
            navigation.push("Send", { assetCode, address })
          }
        />
      ))}
    </Section>
  );
}

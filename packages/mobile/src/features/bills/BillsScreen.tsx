import { useListRecentBillsQuery, type BillCategory } from "@canji/api-client";

import { OfflineBanner } from "@/components/Banner";
import { InlineEmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { ListSkeleton } from "@/components/Skeleton";
import { Column, Row } from "@/components/Stack";
import { Tile } from "@/components/Tile";
import { BILL_ICONS } from "@/features/transactions/TransactionIcon";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";

import { CATEGORY_TITLES } from "./billWording";
import { QuickTopUp } from "./QuickTopUp";
import { RecentBillRow } from "./RecentBillRow";

export function BillsScreen() {
  const isOnline = useIsOnline();
  const recentBills = useListRecentBillsQuery();

  return (
    <Screen
      kind="tab"
      title="Pay bills"
      gap="edge"
      onRefresh={recentBills.refetch}
    >
      <OfflineBanner />
      <CategoryTiles disabled={!isOnline} />
      <QuickTopUp disabled={!isOnline} />
      <QueryView
        query={recentBills}
        subject="your recent bills"
        isInline
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {({ items }) =>
          items.length > 0 ? (
            <Section title="Pay again">
              {items.map((bill) => (
                <RecentBillRow
                  key={`${bill.category} ${bill.providerCode} ${bill.customerRef}`}
                  bill={bill}
                  disabled={!isOnline}
                />
              ))}
            </Section>
          ) : (
            <InlineEmptyState
              symbol="bolt"
              title="No bills paid yet"
              message="Bills you pay show up here, ready to pay again. There’s never a fee."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function CategoryTiles({ disabled }: { disabled: boolean }) {
  const navigation = useAppNavigation();
  const getTileProps = (category: BillCategory) => ({
    icon: BILL_ICONS[category],
    title: CATEGORY_TITLES[category],
    disabled,
    onPress: () => navigation.navigate("PayBill", { category }),
  });

  return (
    <Column gap="md">
      <Row gap="md">
        <Tile
          {...getTileProps("airtime")}
          subtitle="Any network"
          background="accentBackground"
        />
        <Tile
          {...getTileProps("data")}
          subtitle="Daily to monthly"
          background="linkBackground"
        />
      </Row>
      <Row gap="md">
        <Tile
          {...getTileProps("electricity")}
          subtitle="Prepaid, postpaid"
          background="successBackground"
        />
        <Tile
          {...getTileProps("tv")}
          subtitle="DStv, GOtv, more"
          background="infoBackground"
        />
      </Row>
    </Column>
  );
}

import { useListRecentBillsQuery } from "@canji/api-client";

import { InlineEmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { ListSkeleton } from "@/components/Skeleton";
import { PaymentsPausedBanner } from "@/features/money/payments/PaymentsPausedBanner";
import { useCanPay } from "@/features/money/payments/useCanPay";

import { CategoryTiles } from "./CategoryTiles";
import { QuickTopUp } from "./QuickTopUp";
import { RecentBillRow } from "./RecentBillRow";

export function BillsScreen() {
  const canPay = useCanPay();
  const recentBills = useListRecentBillsQuery();

  return (
    <Screen
      kind="tab"
      title="Pay bills"
      gap="edge"
      onRefresh={recentBills.refetch}
    >
      <PaymentsPausedBanner />
      <CategoryTiles disabled={!canPay} />
      <QuickTopUp disabled={!canPay} />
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
                  disabled={!canPay}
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

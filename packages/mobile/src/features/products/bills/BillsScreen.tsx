import { hasErrorCode, useListRecentBillsQuery } from "@canji/api-client";

import { InlineEmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { ListSkeleton } from "@/components/Skeleton";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { SavedTransactions } from "@/features/money/transactions/SavedTransactions";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";

import { CategoryTiles } from "./CategoryTiles";
import { QuickTopUp } from "./QuickTopUp";
import { RecentBillRow } from "./RecentBillRow";

export function BillsScreen() {
  const navigation = useAppNavigation();
  const blocker = usePaymentBlocker();
  const isBlocked = blocker !== undefined;
  const recentBills = useListRecentBillsQuery();
  const isDisconnected =
    !useIsOnline() || hasErrorCode(recentBills.error, "unreachable");

  return (
    <Screen
      kind="tab"
      title="Pay bills"
      gap="xl"
      onRefresh={recentBills.refetch}
    >
      <PaymentBlockerBanner blocker={blocker} />
      {isDisconnected && <SavedTransactions isTokensOnly />}
      <CategoryTiles disabled={isBlocked} />
      <QuickTopUp disabled={isBlocked} />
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
                  disabled={isBlocked}
                />
              ))}
            </Section>
          ) : (
            <InlineEmptyState
              symbol="bolt"
              title="No bills paid yet"
              message="Bills you pay show up here, ready to pay again. There’s never a fee."
              action={{
                label: "Buy airtime",
                disabled: isBlocked,
                onPress: () =>
                  navigation.navigate("PayBill", { category: "airtime" }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

import { memo } from "react";

import { Section } from "@/components/Section";
import { TransactionRow } from "@/features/money/transactions/TransactionRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAppSelector } from "@/store/hooks";

export const RecentActivity = memo(function RecentActivity() {
  const navigation = useAppNavigation();
  const transactions = useAppSelector(
    (state) => state.walletCache.recentTransactions,
  );
  if (!transactions?.length) {
    return null;
  }
  return (
    <Section
      title="Recent activity"
      action={{
        label: "See all",
        onPress: () =>
          navigation.navigate("Tabs", { screen: "Activity", params: {} }),
      }}
    >
      {transactions.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} />
      ))}
    </Section>
  );
});

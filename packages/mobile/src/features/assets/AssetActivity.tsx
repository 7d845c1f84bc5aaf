import { useListTransactionsQuery, type AssetCode } from "@canji/api-client";

import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { ListSkeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { TransactionRow } from "@/features/transactions/TransactionRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { ASSET_NAMES } from "@/utils/currencies";

const ROW_COUNT = 5;

export function AssetActivity({ assetCode }: { assetCode: AssetCode }) {
  const navigation = useAppNavigation();
  const query = useListTransactionsQuery({ assetCode, limit: ROW_COUNT });
  const seeAllAction = {
    label: "See all",
    onPress: () =>
      navigation.popTo("Tabs", { screen: "Activity", params: { assetCode } }),
  };

  return (
    <Section
      title="Activity"
      action={query.data?.items.length ? seeAllAction : undefined}
    >
      <QueryView
        query={query}
        subject="your activity"
        isInline
        skeleton={<ListSkeleton rowCount={2} />}
      >
        {({ items }) =>
          items.length === 0 ? (
            <Text color="textMuted">{`Nothing yet. Your ${ASSET_NAMES[assetCode]} activity will show here.`}</Text>
          ) : (
            items.map((transaction) => (
              <TransactionRow key={transaction.id} transaction={transaction} />
            ))
          )
        }
      </QueryView>
    </Section>
  );
}

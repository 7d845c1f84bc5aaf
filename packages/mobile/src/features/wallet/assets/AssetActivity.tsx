import { useListTransactionsQuery, type AssetCode } from "@canji/api-client";

import { InlineEmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { ListSkeleton } from "@/components/Skeleton";
import { TransactionRow } from "@/features/money/transactions/TransactionRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { getAssetName } from "@/utils/currencies";

import { useQuickActions } from "./useQuickActions";

const ROW_COUNT = 5;

type AssetActivityProps = {
  assetCode: AssetCode;
  /** Disables the action of the empty state. */
  disabled: boolean;
};

export function AssetActivity({ assetCode, disabled }: AssetActivityProps) {
  const navigation = useAppNavigation();
  const query = useListTransactionsQuery({ assetCode, limit: ROW_COUNT });
  const [addFundsAction] = useQuickActions(assetCode);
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
            <InlineEmptyState
              symbol="pending"
              title="Nothing yet"
              message="Your payments and trades will show here."
              action={{
                label: `${addFundsAction.label} ${getAssetName(assetCode)}`,
                disabled,
                onPress: addFundsAction.onPress,
              }}
            />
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

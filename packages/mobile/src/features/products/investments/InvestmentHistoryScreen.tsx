import { pagedLists } from "@canji/api-client";

import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { CardListSkeleton } from "@/components/Skeleton";
import type { ScreenProps } from "@/routes";

import { InvestmentCard } from "./InvestmentCard";

export function InvestmentHistoryScreen({
  navigation,
}: ScreenProps<"InvestmentHistory">) {
  const query = pagedLists.investments.useInfiniteQuery();

  return (
    <Screen title="All investments" scrolls={false}>
      <PagedList
        query={query}
        subject="your investments"
        skeleton={<CardListSkeleton cardHeight={102} />}
        renderItem={(investment) => <InvestmentCard investment={investment} />}
        emptyState={
          <EmptyState
            symbol="growth"
            title="No investments yet"
            message="Running and finished investments will be listed here."
            action={{ label: "See plans", onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}

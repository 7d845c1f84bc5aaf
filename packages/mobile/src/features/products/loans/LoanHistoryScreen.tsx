import { pagedLists } from "@canji/api-client";

import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { CardListSkeleton } from "@/components/Skeleton";
import type { ScreenProps } from "@/routes";

import { LoanCard } from "./LoanCard";

export function LoanHistoryScreen({ navigation }: ScreenProps<"LoanHistory">) {
  const query = pagedLists.loans.useInfiniteQuery();

  return (
    <Screen title="All loans" scrolls={false}>
      <PagedList
        query={query}
        subject="your loans"
        skeleton={<CardListSkeleton cardHeight={90} />}
        renderItem={(loan) => <LoanCard loan={loan} />}
        emptyState={
          <EmptyState
            symbol="NGN"
            title="No loans yet"
            message="Your applications and past loans will be listed here."
            action={{
              label: "See what you can borrow",
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </Screen>
  );
}

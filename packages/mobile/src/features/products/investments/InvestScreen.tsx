import {
  useGetInvestmentSummaryQuery,
  useListInvestmentPlansQuery,
  useListInvestmentsQuery,
  type PageInvestmentResponse,
} from "@canji/api-client";

import { OfflineBanner } from "@/components/Banner";
import { HERO_CARD_HEIGHT } from "@/components/HeroCard";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { ListSkeleton, Skeleton } from "@/components/Skeleton";
import { TextButton } from "@/components/TextButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { EarningsCard } from "./EarningsCard";
import { InvestmentCard } from "./InvestmentCard";
import { PlanList } from "./PlanList";
import { StartInvestingCard } from "./StartInvestingCard";

const PREVIEW_QUERY = { status: "active", limit: 2 } as const;

export function InvestScreen() {
  const navigation = useAppNavigation();
  const query = useInvestOverview();

  return (
    <Screen
      kind="tab"
      title="Invest"
      onRefresh={query.refetch}
      headerAction={
        <TextButton
          label="History"
          onPress={() => navigation.navigate("InvestmentHistory")}
        />
      }
    >
      <QueryView
        query={query}
        subject="your investments"
        skeleton={<OverviewSkeleton />}
      >
        {({ summary, investments, plans }) => (
          <>
            <OfflineBanner updatedAt={query.fulfilledTimeStamp} />
            {summary.activeCount > 0 ? (
              <>
                <EarningsCard label="Your investments are worth" {...summary} />
                <ActiveInvestments page={investments} />
              </>
            ) : (
              <StartInvestingCard plans={plans} />
            )}
            <PlanList plans={plans} onRefresh={query.refetch} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Combines the tab's three queries, so that it has one loading state and one failed state. */
function useInvestOverview() {
  const summary = useGetInvestmentSummaryQuery();
  const investments = useListInvestmentsQuery(PREVIEW_QUERY);
  const plans = useListInvestmentPlansQuery();
  const queries = [summary, investments, plans];

  return {
    data: summary.data &&
      investments.data &&
      plans.data && {
        summary: summary.data,
        investments: investments.data,
        plans: plans.data.items,
      },
    fulfilledTimeStamp: summary.fulfilledTimeStamp,
    error: summary.error ?? investments.error ?? plans.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

function ActiveInvestments({ page }: { page: PageInvestmentResponse }) {
  const navigation = useAppNavigation();
  const seeAllAction = {
    label: "See all",
    onPress: () => navigation.navigate("InvestmentHistory"),
  };

  return (
    <Section
      title="My investments"
      action={page.nextCursor ? seeAllAction : undefined}
    >
      {page.items.map((investment) => (
        <InvestmentCard key={investment.id} investment={investment} />
      ))}
    </Section>
  );
}

function OverviewSkeleton() {
  return (
    <>
      <Skeleton height={HERO_CARD_HEIGHT} />
      <Skeleton width={80} height={22} />
      <ListSkeleton rowCount={4} />
    </>
  );
}

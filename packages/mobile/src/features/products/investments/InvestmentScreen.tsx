import {
  useGetInvestmentQuery,
  type InvestmentResponse,
} from "@canji/api-client";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { AmountRow, DetailList, DetailRow } from "@/components/DetailList";
import { HeroScreenSkeleton } from "@/components/HeroCard";
import { QueryView } from "@/components/QueryView";
import { ResultHeader, UnknownStatusHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { HStack } from "@/components/Stack";
import { StatusTimeline, type TimelineStep } from "@/components/StatusTimeline";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ScreenProps } from "@/routes";
import { formatPercent } from "@/utils/formatAmount";
import { formatDate } from "@/utils/formatDate";
import { formatCount, formatUnknownValue } from "@/utils/formatText";

import { Disclosure } from "./Disclosure";
import { EarlyWithdrawalButton } from "./EarlyWithdrawalButton";
import { EarningsCard } from "./EarningsCard";
import { TermProgress } from "./TermProgress";

type InvestmentProps = { investment: InvestmentResponse };

const PAYOUT_LABELS = {
  active: "Pays into your wallet",
  matured: "Paid into your wallet",
  withdrawn: "Returned to your wallet",
};

export function InvestmentScreen({ route }: ScreenProps<"Investment">) {
  const query = useGetInvestmentQuery(route.params);

  return (
    <Screen
      title={query.data?.planName ?? "Investment"}
      onRefresh={query.refetch}
      footer={query.data && <InvestmentActions investment={query.data} />}
    >
      <QueryView
        query={query}
        subject="this investment"
        skeleton={<HeroScreenSkeleton />}
      >
        {(investment) => (
          <>
            <OfflineBanner updatedAt={query.fulfilledTimeStamp} />
            <InvestmentHeader investment={investment} />
            <InvestmentTerms investment={investment} />
            <StatusTimeline steps={listInvestmentSteps(investment)} />
            <Disclosure terms={investment} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function InvestmentHeader({ investment }: InvestmentProps) {
  const payout = { amount: investment.accruedValue, code: investment.currency };

  switch (investment.status) {
    case "active":
      return (
        <>
          <EarningsCard label="Worth today" {...investment} />
          <Card isOutlined>
            <TermProgress investment={investment} />
          </Card>
        </>
      );
    case "matured":
      return (
        <ResultHeader
          {...payout}
          symbol="growth"
          heading="Paid out"
          caption="Your money and its interest"
        />
      );
    case "withdrawn":
      return (
        <ResultHeader
          {...payout}
          symbol="returned"
          heading="Withdrawn early"
          caption="Your money, without interest"
        />
      );
    default:
      return <UnknownStatusHeader {...payout} status={investment.status} />;
  }
}

function InvestmentTerms({ investment }: InvestmentProps) {
  const { currency, annualRatePct, termDays } = investment;

  return (
    <DetailList>
      <AmountRow
        label="You invested"
        amount={investment.principal}
        code={currency}
      />
      <DetailRow
        label="Rate"
        value={`${formatPercent(annualRatePct)} a year, fixed`}
      />
      <DetailRow label="Length" value={formatCount(termDays, "day")} />
      {investment.status === "active" ? (
        <AmountRow
          label="Interest at maturity"
          amount={investment.interestAtMaturity}
          code={currency}
        />
      ) : (
        <AmountRow
          label="Interest paid"
          amount={investment.accruedInterest}
          code={currency}
        />
      )}
    </DetailList>
  );
}

function InvestmentActions({ investment }: InvestmentProps) {
  const navigation = useAppNavigation();
  const transactionId =
    investment.payoutTransactionId ?? investment.transactionId;

  return (
    <HStack gap="sm" align="stretch">
      <Button
        label="View receipt"
        variant="secondary"
        fillsRow
        onPress={() => navigation.navigate("Transaction", { transactionId })}
      />
      {investment.status === "active" ? (
        <EarlyWithdrawalButton investment={investment} />
      ) : (
        <Button
          label="Invest again"
          fillsRow
          onPress={() =>
            navigation.navigate("NewInvestment", { planId: investment.planId })
          }
        />
      )}
    </HStack>
  );
}

function listInvestmentSteps({
  status,
  startAt,
  closedAt,
  maturesAt,
}: InvestmentResponse): TimelineStep[] {
  return [
    { label: "Started", state: "done", time: formatDate(startAt) },
    {
      label: PAYOUT_LABELS[status] ?? formatUnknownValue(status),
      state: closedAt ? "done" : "upcoming",
      time: formatDate(closedAt ?? maturesAt),
    },
  ];
}

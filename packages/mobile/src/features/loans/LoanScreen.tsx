import type { LoanResponse } from "@canji/api-client";
import type { ReactNode } from "react";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DetailRow } from "@/components/DetailList";
import { HeroScreenSkeleton } from "@/components/HeroCard";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ReceiptPlaceholder } from "@/features/payments/ReceiptPlaceholder";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/navigation/routes";

import { LoanCostCard } from "./LoanCostCard";
import { LoanHeader } from "./LoanHeader";
import { LoanSchedule } from "./LoanSchedule";
import { RecentRepayments } from "./RecentRepayments";
import { useLoan } from "./useLoanQueries";

export function LoanScreen({ route }: ScreenProps<"Loan">) {
  const query = useLoan(route.params.loanId);

  return query.currentData ? (
    <LoanView
      loan={query.currentData}
      updatedAt={query.fulfilledTimeStamp}
      onRefresh={query.refetch}
    />
  ) : (
    <Screen title="Your loan">
      {route.params.isNewApplication ? (
        <ReceiptPlaceholder query={query} />
      ) : (
        <QueryView
          query={query}
          subject="your loan"
          skeleton={<HeroScreenSkeleton />}
        />
      )}
    </Screen>
  );
}

type LoanViewProps = {
  loan: LoanResponse;
  updatedAt: number | undefined;
  onRefresh: () => unknown;
  headerAction?: ReactNode;
};

export function LoanView({ loan, updatedAt, ...screenProps }: LoanViewProps) {
  return (
    <Screen
      title="Your loan"
      footer={<LoanActions loan={loan} />}
      {...screenProps}
    >
      <OfflineBanner updatedAt={updatedAt} />
      <LoanHeader loan={loan} />
      {loan.status !== "rejected" && <LoanSchedule loan={loan} />}
      {loan.disbursedAt !== null && <RecentRepayments loanId={loan.id} />}
      <LoanCostCard cost={loan}>
        <DetailRow
          label="Reference"
          value={loan.reference}
          copyText={loan.reference}
        />
      </LoanCostCard>
    </Screen>
  );
}

function LoanActions({ loan }: { loan: LoanResponse }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const openOffer = () => navigation.popTo("Loans");

  switch (loan.status) {
    case "applied":
    case "approved":
      return (
        <Button
          label="Back to Home"
          onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
        />
      );
    case "disbursed":
    case "overdue":
      return (
        <Button
          label="Repay"
          disabled={!isOnline}
          onPress={() => navigation.navigate("RepayLoan", { loanId: loan.id })}
        />
      );
    case "rejected":
      return (
        <>
          <Button
            label="Contact support"
            variant="secondary"
            onPress={() => navigation.navigate("NewTicket")}
          />
          <Button label="Apply again" onPress={openOffer} />
        </>
      );
    case "repaid":
      return <Button label="See what you can borrow" onPress={openOffer} />;
  }
}

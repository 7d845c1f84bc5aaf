import type { LoanResponse } from "@canji/api-client";
import type { ReactNode } from "react";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DetailList, DetailRow } from "@/components/DetailList";
import { HomeButton } from "@/components/HomeButton";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { HStack } from "@/components/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatDate } from "@/utils/formatDate";

import { CancelApplicationButton } from "./CancelApplicationButton";
import { LoanCostCard } from "./LoanCostCard";
import { LoanHeader } from "./LoanHeader";
import { isRepayable } from "./loanRepayment";
import { LoanSchedule } from "./LoanSchedule";
import { RecentRepayments } from "./RecentRepayments";
import { RepaymentProgress } from "./RepaymentProgress";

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
      <LoanDetails loan={loan} />
    </Screen>
  );
}

function LoanDetails({ loan }: { loan: LoanResponse }) {
  const { id, reference, status, createdAt, disbursedAt } = loan;
  const referenceRow = (
    <DetailRow label="Reference" value={reference} copyText={reference} />
  );
  const costCard = <LoanCostCard cost={loan}>{referenceRow}</LoanCostCard>;

  return status === "rejected" || status === "cancelled" ? (
    <DetailList>
      <DetailRow label="Applied on" value={formatDate(createdAt)} />
      {referenceRow}
    </DetailList>
  ) : (
    <>
      {isRepayable(loan) && (
        <Card isOutlined>
          <RepaymentProgress loan={loan} />
        </Card>
      )}
      <LoanSchedule loan={loan} />
      {disbursedAt === null ? (
        costCard
      ) : (
        <>
          <RecentRepayments loanId={id} />
          <Section title="Loan details">{costCard}</Section>
        </>
      )}
    </>
  );
}

function LoanActions({ loan }: { loan: LoanResponse }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const openOffer = () => navigation.popTo("Borrow");

  switch (loan.status) {
    case "applied":
    case "approved":
      return (
        <>
          <CancelApplicationButton loanId={loan.id} />
          <HomeButton />
        </>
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
        <HStack gap="sm" align="stretch">
          <Button
            label="Get help"
            variant="secondary"
            fillsRow
            onPress={() => navigation.navigate("NewTicket")}
          />
          <Button label="Apply again" fillsRow onPress={openOffer} />
        </HStack>
      );
    case "cancelled":
    case "repaid":
      return (
        <Button
          label={
            loan.isRepaidLate
              ? "See if you can borrow"
              : "See what you can borrow"
          }
          onPress={openOffer}
        />
      );
    default:
      return null;
  }
}

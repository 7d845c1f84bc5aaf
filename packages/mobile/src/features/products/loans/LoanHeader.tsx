import type { LoanResponse } from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { HeroCard } from "@/components/HeroCard";
import { ResultHeader, UnknownStatusHeader } from "@/components/ResultHeader";
import { Text } from "@/components/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { formatDate, formatTime } from "@/utils/formatDate";

export function LoanHeader({ loan }: { loan: LoanResponse }) {
  switch (loan.status) {
    case "applied":
    case "approved":
      return (
        <ResultHeader
          symbol="pending"
          heading="We’re reviewing your application"
          amount={loan.principalNgn}
          code="NGN"
          caption="We’ll tell you as soon as it’s decided."
        />
      );
    case "rejected":
      return (
        <>
          <ResultHeader
            symbol="failure"
            heading="Your loan wasn’t approved"
            amount={loan.principalNgn}
            code="NGN"
            caption="No money moved, and you owe nothing."
          />
          {loan.rejectionReason !== null && (
            <Banner tone="info" title="Why:" message={loan.rejectionReason} />
          )}
        </>
      );
    case "cancelled":
      return (
        <ResultHeader
          symbol="returned"
          heading="Application cancelled"
          amount={loan.principalNgn}
          code="NGN"
          caption="No money moved, and you owe nothing."
        />
      );
    case "disbursed":
    case "overdue":
      return <OutstandingBalance loan={loan} />;
    case "repaid":
      return (
        <ResultHeader
          symbol={loan.isRepaidLate ? "pending" : "success"}
          scene="wallet"
          heading={loan.isRepaidLate ? "Loan repaid late" : "Loan repaid"}
          amount={loan.totalNgn}
          code="NGN"
          caption={
            loan.isRepaidLate && loan.dueAt
              ? `Paid in full. It was due on ${formatDate(loan.dueAt)}.`
              : "Paid in full and on time. Thank you."
          }
        />
      );
    default:
      return (
        <UnknownStatusHeader
          status={loan.status}
          amount={loan.principalNgn}
          code="NGN"
        />
      );
  }
}

function OutstandingBalance({ loan }: { loan: LoanResponse }) {
  const navigation = useAppNavigation();
  const isOverdue = loan.status === "overdue";

  return (
    <>
      <HeroCard label="Left to repay" amount={loan.outstanding} code="NGN">
        {loan.dueAt !== null && (
          <Text variant="label" color={isOverdue ? "onHeaderDanger" : "accent"}>
            {`${isOverdue ? "Was due" : "Due"} by ${formatTime(loan.dueAt)} on ${formatDate(loan.dueAt)}`}
          </Text>
        )}
      </HeroCard>
      {isOverdue && (
        <Banner
          tone="danger"
          title="This loan is overdue."
          message="Bank and USSD deposits go to it until it’s repaid. There’s no late fee."
          action={{
            label: "Fund wallet",
            onPress: () => navigation.navigate("Fund"),
          }}
        />
      )}
    </>
  );
}

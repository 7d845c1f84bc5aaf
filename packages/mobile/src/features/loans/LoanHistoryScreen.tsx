import {
  pagedLists,
  type LoanResponse,
  type LoanStatus,
} from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import { IconBadge } from "@/components/Badge";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { StatusTag, type StatusTagProps } from "@/components/StatusTag";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ScreenProps } from "@/navigation/routes";
import { formatDate } from "@/utils/formatDate";

const STATUS_TAGS: Record<LoanStatus, StatusTagProps> = {
  applied: { label: "Being reviewed", tone: "warning" },
  approved: { label: "Approved", tone: "info" },
  rejected: { label: "Not approved", tone: "neutral" },
  disbursed: { label: "Active", tone: "info" },
  overdue: { label: "Overdue", tone: "danger" },
  repaid: { label: "Repaid", tone: "success" },
};

export function LoanHistoryScreen({ navigation }: ScreenProps<"LoanHistory">) {
  const query = pagedLists.loans.useInfiniteQuery();

  return (
    <Screen title="All loans" scrolls={false}>
      <PagedList
        query={query}
        subject="your loans"
        renderItem={(loan) => <LoanRow loan={loan} />}
        emptyState={
          <EmptyState
            symbol="naira"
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

function LoanRow({ loan }: { loan: LoanResponse }) {
  const navigation = useAppNavigation();

  return (
    <ListRow
      leading={<IconBadge icon="creditCard" />}
      title={`${loan.tenorDays}-day loan`}
      subtitle={formatDate(loan.createdAt)}
      trailing={
        <>
          <AmountText amount={loan.principalNgn} code="NGN" />
          <StatusTag {...STATUS_TAGS[loan.status]} />
        </>
      }
      onPress={() => navigation.navigate("Loan", { loanId: loan.id })}
    />
  );
}

import { pagedLists } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { TransactionRow } from "@/features/money/transactions/TransactionRow";
import type { ScreenProps } from "@/routes";
import { spacing } from "@/theme";

import { NoRepayments } from "./RecentRepayments";
import { RepaymentProgress } from "./RepaymentProgress";
import { useLoan } from "./useLoanQueries";

export function LoanRepaymentsScreen({ route }: ScreenProps<"LoanRepayments">) {
  const query = pagedLists.loanRepayments.useInfiniteQuery(route.params);
  const loan = useLoan(route.params.loanId).data;

  return (
    <Screen title="Repayments" scrolls={false}>
      <PagedList
        query={query}
        subject="your repayments"
        header={
          loan && (
            <Card isOutlined style={styles.progress}>
              <RepaymentProgress loan={loan} />
            </Card>
          )
        }
        renderItem={(item) => <TransactionRow transaction={item} />}
        emptyState={<NoRepayments />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { marginVertical: spacing.sm } });

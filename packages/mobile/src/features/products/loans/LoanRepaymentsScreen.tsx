import { pagedLists } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { InlineEmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { TransactionRow } from "@/features/money/transactions/TransactionRow";
import type { ScreenProps } from "@/routes";
import { spacing } from "@/theme";

import { RepaymentProgress } from "./RepaymentProgress";
import { useLoan } from "./useLoanQueries";

export function LoanRepaymentsScreen({
  navigation,
  route,
}: ScreenProps<"LoanRepayments">) {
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
        emptyState={
          <InlineEmptyState
            symbol="NGN"
            title="None yet"
            message="Pay early or in parts at no extra cost."
            action={{
              label: "Repay",
              onPress: () => navigation.navigate("RepayLoan", route.params),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { marginVertical: spacing.sm } });

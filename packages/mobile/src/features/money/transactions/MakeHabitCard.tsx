import {
  useGetRepeatablePaymentQuery,
  type TransactionSummary,
} from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query";
import { StyleSheet } from "react-native";

import { useMaskedText } from "@/components/AmountText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { spacing } from "@/theme";
import { formatCompactAmount } from "@/utils/formatAmount";

/** Offers to repeat a completed payment, or leads to the schedule that already does. */
export function MakeHabitCard({
  transaction: { id, status, isCredit, amount, assetCode, createdAt },
}: {
  transaction: TransactionSummary;
}) {
  const navigation = useAppNavigation();
  const { payment, scheduleId } =
    useGetRepeatablePaymentQuery(
      status === "completed" && !isCredit ? { transactionId: id } : skipToken,
    ).currentData ?? {};
  const amountText = useMaskedText(formatCompactAmount(amount, assetCode));
  if (!payment) {
    return null;
  }
  const rowProps = scheduleId
    ? {
        title: "You have a repeat for this",
        subtitle: "See, change or stop it",
        onPress: () =>
          navigation.navigate("Instruction", { instructionId: scheduleId }),
      }
    : {
        title: "Make it a habit",
        subtitle: `${payment.kind === "buy" ? "Buy" : "Pay"} ${amountText} every month`,
        onPress: () =>
          navigation.navigate("Repeat", { payment, paidAt: createdAt }),
      };
  return (
    <Card background="accentBackground" style={styles.card}>
      <ListRow leading={<Icon name="repeat" />} hasChevron {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });

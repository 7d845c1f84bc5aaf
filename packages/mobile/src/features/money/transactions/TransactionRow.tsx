import type { TransactionSummary } from "@canji/api-client";
import { memo } from "react";

import { AmountText } from "@/components/AmountText";
import { ListRow } from "@/components/ListRow";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { formatRecentTime, formatTime } from "@/utils/formatDate";
import { joinParts } from "@/utils/formatText";

import { describeStatus, describeTransaction } from "./describeTransaction";
import { TransactionIcon } from "./TransactionIcon";

type TransactionRowProps = {
  transaction: TransactionSummary;
  /** Shows the time instead of the day. */
  isGroupedByDay?: boolean;
};

export const TransactionRow = memo(function TransactionRow({
  transaction,
  isGroupedByDay,
}: TransactionRowProps) {
  const navigation = useAppNavigation();
  const { status, createdAt } = transaction;
  const { title, subtitle } = describeTransaction(transaction);
  const time = isGroupedByDay
    ? formatTime(createdAt)
    : formatRecentTime(createdAt);
  // The second line on the right holds a status tag or a trade's other amount if there is one.
  const hasTrailingTime = Boolean(subtitle) && status === "completed";
  return (
    <ListRow
      leading={<TransactionIcon transaction={transaction} />}
      title={title}
      subtitle={hasTrailingTime ? subtitle : joinParts(time, subtitle)}
      trailing={
        <>
          <RowAmounts transaction={transaction} />
          {hasTrailingTime && (
            <Text variant="caption" color="textMuted">
              {time}
            </Text>
          )}
        </>
      }
      onPress={() =>
        navigation.navigate("Transaction", { transactionId: transaction.id })
      }
    />
  );
});

function RowAmounts({ transaction }: TransactionRowProps) {
  const { amount, assetCode, toAmount, toAssetCode, isCredit, status } =
    transaction;
  if (toAmount && toAssetCode) {
    return (
      <>
        <AmountText
          amount={toAmount}
          code={toAssetCode}
          color="success"
          isSigned
        />
        <AmountText
          amount={`-${amount}`}
          code={assetCode}
          variant="caption"
          color="textMuted"
        />
      </>
    );
  }

  // A late payment is struck through too, because its correction has a row of its own.
  const isStruckThrough = status === "failed" || status === "reversed";
  const isReceived = isCredit && status === "completed";
  return (
    <>
      {isStruckThrough ? (
        <AmountText
          amount={amount}
          code={assetCode}
          color="textMuted"
          isStruckThrough
        />
      ) : (
        <AmountText
          amount={isCredit ? amount : `-${amount}`}
          code={assetCode}
          color={isReceived ? "success" : "text"}
          isSigned={isReceived}
        />
      )}
      {status !== "completed" && <StatusTag {...describeStatus(transaction)} />}
    </>
  );
}

import type { TransactionSummary } from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { HStack, VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { ConfirmationProgress } from "@/features/money/transactions/ConfirmationProgress";
import { useTransaction } from "@/features/money/transactions/useTransaction";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { tones } from "@/theme";

import { describeDeposit } from "./describeDeposit";

/** Follows a deposit from pending to its outcome. */
export function DepositCard({
  initialDeposit,
}: {
  initialDeposit: TransactionSummary;
}) {
  const navigation = useAppNavigation();
  const deposit = useTransaction(initialDeposit.id).data ?? initialDeposit;
  const { icon, tone, predicate, caption } = describeDeposit(deposit);
  const summary = (
    <HStack gap="sm">
      <Icon name={icon} size={20} color={tone} />
      <VStack flex={1}>
        <Text variant="bodyStrong">
          <AmountText amount={deposit.amount} code={deposit.assetCode} />{" "}
          {predicate}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </VStack>
      <Icon name="chevronRight" size={20} color="textMuted" />
    </HStack>
  );

  return (
    <Touchable
      onPress={() =>
        navigation.navigate("Transaction", { transactionId: deposit.id })
      }
    >
      {deposit.status === "pending" ? (
        <ConfirmationProgress transaction={deposit}>
          {summary}
        </ConfirmationProgress>
      ) : (
        <Card background={tones[tone].background}>{summary}</Card>
      )}
    </Touchable>
  );
}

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
import { getNetworkName } from "@/utils/currencies";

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

function describeDeposit({ status, details }: TransactionSummary) {
  const chain = details.kind === "chain" ? details : undefined;
  if (status === "pending") {
    const caption = chain && `On the ${getNetworkName(chain.network)} network`;
    return {
      icon: "clockFilled",
      tone: "warning",
      predicate: "is on its way",
      caption,
    } as const;
  }
  if (status === "completed") {
    const caption = "It’s in your balance.";
    return {
      icon: "checkCircleFilled",
      tone: "success",
      predicate: "has arrived",
      caption,
    } as const;
  }
  return {
    icon: "alertCircle",
    tone: "danger",
    predicate: chain?.isFrozen ? "was frozen" : "didn’t arrive",
    caption: chain?.isFrozen
      ? "Tether has blocked this address. Don’t use it again."
      : "The network dropped it. Ask the sender to check their wallet.",
  } as const;
}

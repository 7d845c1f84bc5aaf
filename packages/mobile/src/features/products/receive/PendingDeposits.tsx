import {
  useListTransactionsQuery,
  type AssetCode,
  type TransactionSummary,
} from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import { Icon } from "@/components/Icon";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { ConfirmationProgress } from "@/features/money/transactions/ConfirmationProgress";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";

const POLL_INTERVAL_MS = 15_000;

export function PendingDeposits({ assetCode }: { assetCode: AssetCode }) {
  const { currentData } = useListTransactionsQuery(
    { type: ["receive"], status: "pending", assetCode },
    useFallbackPolling(POLL_INTERVAL_MS),
  );
  return currentData?.items.map((deposit) => (
    <PendingDepositCard key={deposit.id} deposit={deposit} />
  ));
}

function PendingDepositCard({ deposit }: { deposit: TransactionSummary }) {
  const navigation = useAppNavigation();
  const { id, amount, assetCode } = deposit;

  return (
    <Touchable
      onPress={() => navigation.navigate("Transaction", { transactionId: id })}
    >
      <ConfirmationProgress transaction={deposit}>
        <HStack gap="sm">
          <Icon name="clockFilled" size={20} color="warning" />
          <VStack flex={1}>
            <Text variant="bodyStrong">
              <AmountText amount={amount} code={assetCode} /> is on its way
            </Text>
          </VStack>
          <Icon name="chevronRight" size={20} color="textMuted" />
        </HStack>
      </ConfirmationProgress>
    </Touchable>
  );
}

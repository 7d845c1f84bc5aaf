import {
  useListTransactionsQuery,
  type BalanceResponse,
} from "@canji/api-client";

import { Section } from "@/components/Section";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TransactionRow } from "@/features/transactions/TransactionRow";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";

import { ConfirmationProgress } from "./ConfirmationProgress";

const POLL_INTERVAL_MS = 15_000;

/** The unconfirmed deposits of `coin`, or how long one takes if there are none. */
export function PendingDeposits({
  coin: { assetCode, asset },
}: {
  coin: BalanceResponse;
}) {
  const { currentData } = useListTransactionsQuery(
    { type: ["receive"], status: "pending", assetCode },
    useFallbackPolling(POLL_INTERVAL_MS),
  );

  if (!currentData?.items.length) {
    const condition = asset.depositConfirmations
      ? `after ${asset.depositConfirmations} network confirmations`
      : "once the network makes them final";
    return (
      <Text variant="caption" color="textMuted" align="center">
        {`This address is always yours. Coins reach your balance ${condition}.`}
      </Text>
    );
  }
  return (
    <Section title="On its way">
      {currentData.items.map((transaction) => (
        <Column key={transaction.id}>
          <TransactionRow transaction={transaction} />
          <ConfirmationProgress transaction={transaction} />
        </Column>
      ))}
    </Section>
  );
}

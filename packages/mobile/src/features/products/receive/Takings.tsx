import { useGetTakingsQuery } from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import { QueryView } from "@/components/QueryView";
import { ListSkeleton } from "@/components/Skeleton";
import { HStack, VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TransactionRow } from "@/features/money/transactions/TransactionRow";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";
import { formatCount } from "@/utils/formatText";

const PAYMENT_POLL_INTERVAL_MS = 5_000;
// No event announces midnight.
const DAY_POLL_INTERVAL_MS = 60_000;

/** The Naira that has arrived today. */
export function Takings() {
  const polling = useFallbackPolling(PAYMENT_POLL_INTERVAL_MS);
  const query = useGetTakingsQuery(undefined, {
    ...polling,
    pollingInterval: polling.pollingInterval || DAY_POLL_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });
  const takings = query.data;

  return (
    <VStack>
      <HStack justify="space-between" gap="sm" wraps>
        <Text role="heading" variant="heading">
          Today
        </Text>
        {takings !== undefined && takings.paymentCount > 0 && (
          <Text variant="labelStrong" color="success">
            <AmountText
              amount={takings.totalNgn}
              code="NGN"
              variant="labelStrong"
              color="success"
            />
            {` from ${formatCount(takings.paymentCount, "payment")}`}
          </Text>
        )}
      </HStack>
      <QueryView
        query={query}
        subject="today’s payments"
        isInline
        skeleton={<ListSkeleton rowCount={2} />}
      >
        {({ latestPayments }) =>
          latestPayments.length === 0 ? (
            <Text variant="caption" color="textMuted">
              Nothing yet. Payments show here the moment they arrive.
            </Text>
          ) : (
            latestPayments.map((payment) => (
              <TransactionRow
                key={payment.id}
                transaction={payment}
                isGroupedByDay
              />
            ))
          )
        }
      </QueryView>
    </VStack>
  );
}

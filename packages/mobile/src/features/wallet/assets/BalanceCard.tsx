import {
  useGetPositionQuery,
  type BalanceResponse,
  type BaseCurrency,
} from "@canji/api-client";
import { Divider } from "@ui-kitten/components";

import { AmountText } from "@/components/AmountText";
import { Card } from "@/components/Card";
import { AmountRow, DetailList } from "@/components/DetailList";
import { HeroCard } from "@/components/HeroCard";
import { Skeleton } from "@/components/Skeleton";
import { VStack, HStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { useAreBalancesHidden } from "@/hooks/useAreBalancesHidden";
import { usePricePolling } from "@/hooks/usePortfolio";
import { getDisplayedValue, getTotalAmount, isHeld } from "@/utils/balances";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatPercent } from "@/utils/formatAmount";

import { PositionFigures } from "./PositionFigures";

/** The balance of the base currency. */
export function BalanceCard({ balance }: { balance: BalanceResponse }) {
  return (
    <>
      <HeroCard
        label="Your balance"
        amount={getTotalAmount(balance)}
        code={balance.assetCode}
      />
      {isPositive(balance.locked) && (
        <DetailList>
          <BalanceBreakdown balance={balance} />
        </DetailList>
      )}
    </>
  );
}

type PositionCardProps = {
  balance: BalanceResponse;
  baseCurrency: BaseCurrency;
};

/** The balance of any other asset, with its value and, except for Naira, its cost and gains. */
export function PositionCard({ balance, baseCurrency }: PositionCardProps) {
  const { assetCode } = balance;
  const baseValue = getDisplayedValue(balance);
  const isNaira = assetCode === "NGN";
  const query = useGetPositionQuery(
    { assetCode },
    { ...usePricePolling(), skip: isNaira },
  );
  const position = query.currentData;

  return (
    <Card gap="md">
      <HStack gap="sm">
        <VStack flex={1}>
          <HStack gap="xs" wraps>
            <Text variant="caption" color="textMuted">
              Your balance
            </Text>
            <Text aria-hidden variant="caption" color="textMuted">
              ·
            </Text>
            <AmountText
              amount={getTotalAmount(balance)}
              code={assetCode}
              variant="caption"
              color="textMuted"
            />
          </HStack>
          {baseValue !== null && (
            <AmountText
              amount={baseValue}
              code={baseCurrency}
              variant="amount"
            />
          )}
        </VStack>
        {position?.unrealizedGainPct && (
          <GainTag gainPct={position.unrealizedGainPct} />
        )}
      </HStack>
      {isPositive(balance.locked) && (
        <>
          <Divider />
          <BalanceBreakdown balance={balance} />
        </>
      )}
      {!isNaira && (position?.hasHistory ?? isHeld(balance)) && (
        <>
          <Divider />
          {position && (
            <PositionFigures assetCode={assetCode} position={position} />
          )}
          {!position && !query.error && <Skeleton height={138} />}
          {!position && query.error && (
            <HStack justify="space-between" gap="md" wraps>
              <Text variant="caption" color="textMuted">
                We couldn’t load your gains.
              </Text>
              <TextButton label="Try again" onPress={query.refetch} />
            </HStack>
          )}
        </>
      )}
    </Card>
  );
}

function GainTag({ gainPct }: { gainPct: string }) {
  if (useAreBalancesHidden() || Decimal(gainPct).eq(0)) {
    return null;
  }
  return (
    <StatusTag
      label={formatPercent(gainPct, { isSigned: true })}
      tone={isPositive(gainPct) ? "success" : "danger"}
    />
  );
}

function BalanceBreakdown({
  balance: { assetCode, available, locked },
}: {
  balance: BalanceResponse;
}) {
  return (
    <>
      <AmountRow label="Available" amount={available} code={assetCode} />
      <AmountRow
        label="In orders and payments"
        amount={locked}
        code={assetCode}
      />
    </>
  );
}

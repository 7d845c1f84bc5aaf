import type { BalanceResponse, BaseCurrency } from "@canji/api-client";
import { Divider } from "@ui-kitten/components";

import { AmountText } from "@/components/AmountText";
import { Card } from "@/components/Card";
import { AmountRow, DetailList } from "@/components/DetailList";
import { HeroCard } from "@/components/HeroCard";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { getDisplayedValue, getTotalAmount } from "@/utils/balances";
import { isPositive } from "@/utils/decimal";

export function BalanceCard({
  balance,
  baseCurrency,
}: {
  balance: BalanceResponse;
  baseCurrency: BaseCurrency;
}) {
  const { assetCode, locked } = balance;
  const baseValue = getDisplayedValue(balance);
  const totalProps = { amount: getTotalAmount(balance), code: assetCode };

  if (assetCode === baseCurrency) {
    return (
      <>
        <HeroCard label="Your balance" {...totalProps} />
        {isPositive(locked) && (
          <DetailList>
            <BalanceBreakdown balance={balance} />
          </DetailList>
        )}
      </>
    );
  }
  return (
    <Card gap="md">
      <VStack>
        <HStack justify="space-between" gap="xs" wraps>
          <Text variant="bodyStrong">Your balance</Text>
          {baseValue !== null && (
            <AmountText amount={baseValue} code={baseCurrency} />
          )}
        </HStack>
        <AmountText
          {...totalProps}
          precision="full"
          variant="caption"
          color="textMuted"
        />
      </VStack>
      {isPositive(locked) && (
        <>
          <Divider />
          <BalanceBreakdown balance={balance} />
        </>
      )}
    </Card>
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

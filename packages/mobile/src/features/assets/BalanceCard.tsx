import type { BalanceResponse, BaseCurrency } from "@canji/api-client";
import { Divider } from "@ui-kitten/components";

import { AmountText } from "@/components/AmountText";
import { Card } from "@/components/Card";
import { AmountRow } from "@/components/DetailList";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { getTotalAmount } from "@/utils/balances";
import { isPositive } from "@/utils/decimal";

export function BalanceCard({
  balance,
  baseCurrency,
}: {
  balance: BalanceResponse;
  baseCurrency: BaseCurrency;
}) {
  const { assetCode, available, locked, baseValue } = balance;
  const isBaseCurrency = assetCode === baseCurrency;

  return (
    <Card gap="md">
      <Column>
        <Row justify="space-between" gap="md">
          <Text variant="bodyStrong">Your balance</Text>
          {baseValue !== null && !isBaseCurrency && (
            <AmountText amount={baseValue} code={baseCurrency} />
          )}
        </Row>
        <AmountText
          amount={getTotalAmount(balance)}
          code={assetCode}
          precision="full"
          variant={isBaseCurrency ? "display" : "caption"}
          color={isBaseCurrency ? "text" : "textMuted"}
        />
      </Column>
      {isPositive(locked) && (
        <>
          <Divider />
          <AmountRow label="Available" amount={available} code={assetCode} />
          <AmountRow
            label="In pending payments"
            amount={locked}
            code={assetCode}
          />
        </>
      )}
    </Card>
  );
}

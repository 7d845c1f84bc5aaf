import { Divider } from "@ui-kitten/components";
import type { PropsWithChildren } from "react";

import { AmountText } from "@/components/AmountText";
import { AssetIcon } from "@/components/AssetIcon";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { formatAmount } from "@/utils/formatAmount";

import type { AmountEntry } from "./useAmountEntry";

/** The amount of a send or transfer, above the details in `children`. */
export function ReviewCard({
  entry: { amount, balance, baseValue, baseCurrency },
  children,
}: PropsWithChildren<{ entry: AmountEntry }>) {
  return (
    <Card gap="md">
      <Row gap="md">
        <AssetIcon code={balance.assetCode} />
        <Column flex={1}>
          <AmountText
            amount={amount}
            code={balance.assetCode}
            variant="heading"
            precision="full"
            isAlwaysVisible
          />
          {baseValue !== undefined && (
            <Text variant="caption" color="textMuted">
              {`≈ ${formatAmount(baseValue, baseCurrency)}`}
            </Text>
          )}
        </Column>
      </Row>
      <Divider />
      <Column gap="sm">{children}</Column>
    </Card>
  );
}

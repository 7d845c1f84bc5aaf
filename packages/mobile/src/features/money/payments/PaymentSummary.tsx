import type { AssetCode } from "@canji/api-client";
import { Divider } from "@ui-kitten/components";
import type { PropsWithChildren, ReactNode } from "react";

import { AmountText } from "@/components/AmountText";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailList";
import { VStack, HStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";

type PaymentSummaryProps = {
  leading: ReactNode;
  amount: string;
  code: AssetCode;
  caption?: string;
};

/** The amount of a payment under review, above the `DetailRow`s in `children`. */
export function PaymentSummary({
  leading,
  amount,
  code,
  caption,
  children,
}: PropsWithChildren<PaymentSummaryProps>) {
  return (
    <Card gap="md">
      <HStack gap="md">
        {leading}
        <VStack flex={1}>
          <AmountText
            amount={amount}
            code={code}
            variant="amount"
            isAlwaysVisible
          />
          {caption !== undefined && (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          )}
        </VStack>
      </HStack>
      <Divider />
      <VStack gap="sm">{children}</VStack>
    </Card>
  );
}

export function NoFeeRow() {
  return (
    <DetailRow label="Fee" value={<StatusTag label="Free" tone="success" />} />
  );
}

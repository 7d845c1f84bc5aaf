import type { InvestmentResponse } from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import { ProgressBar } from "@/components/ProgressBar";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { formatDate } from "@/utils/formatDate";

export function TermProgress({
  investment,
}: {
  investment: InvestmentResponse;
}) {
  const { elapsedDays, termDays, valueAtMaturity, currency, maturesAt } =
    investment;

  return (
    <VStack gap="sm">
      <ProgressBar label="Time invested" fraction={elapsedDays / termDays} />
      <HStack justify="space-between" gap="xs" wraps>
        <Text variant="caption" color="textMuted">
          {`Day ${elapsedDays} of ${termDays}`}
        </Text>
        <Text variant="label">
          Pays{" "}
          <AmountText
            amount={valueAtMaturity}
            code={currency}
            variant="label"
          />{" "}
          on {formatDate(maturesAt)}
        </Text>
      </HStack>
    </VStack>
  );
}

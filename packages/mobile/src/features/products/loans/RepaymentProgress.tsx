import type { LoanResponse } from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import { ProgressBar } from "@/components/ProgressBar";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";

import { calculateRepaidShare } from "./loanRepayment";

export function RepaymentProgress({ loan }: { loan: LoanResponse }) {
  const { amount, fraction } = calculateRepaidShare(loan);
  const amountProps = { code: "NGN", precision: "compact" } as const;

  return (
    <VStack gap="sm">
      <ProgressBar label="Amount repaid" fraction={fraction} />
      <HStack justify="space-between" gap="xs" wraps>
        <Text variant="label">
          <AmountText {...amountProps} amount={amount} variant="label" /> repaid
        </Text>
        <Text variant="caption" color="textMuted">
          of{" "}
          <AmountText
            {...amountProps}
            amount={loan.totalNgn}
            variant="caption"
            color="textMuted"
          />
        </Text>
      </HStack>
    </VStack>
  );
}

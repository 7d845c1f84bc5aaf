import type { InvestmentResponse } from "@canji/api-client";
import { useState } from "react";

import { Button } from "@/components/Button";
import { AmountRow, DetailList } from "@/components/DetailList";
import { Text } from "@/components/Text";
import { TotalRow } from "@/components/TotalRow";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import { useIsOnline } from "@/hooks/useIsOnline";
import { isPositive } from "@/utils/decimal";
import { formatAmount } from "@/utils/formatAmount";
import { formatDate } from "@/utils/formatDate";

export function EarlyWithdrawalButton({
  investment,
}: {
  investment: InvestmentResponse;
}) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, principal, currency, planName, maturesAt } = investment;
  const amountProps = { code: currency, isAlwaysVisible: true };

  return (
    <>
      <Button
        label="Withdraw early"
        variant="secondary"
        fillsRow
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmPaymentSheet
        title="Withdraw without interest?"
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        payment={{
          path: `/v1/investments/${id}/withdraw`,
          body: {},
          resourceType: "transaction",
          description: `${formatAmount(principal, currency)} from ${planName}`,
        }}
      >
        <DetailList>
          <AmountRow
            {...amountProps}
            label={`If you wait until ${formatDate(maturesAt)}`}
            amount={investment.valueAtMaturity}
          />
          <AmountRow
            {...amountProps}
            label="Interest you give up"
            amount={`-${investment.interestAtMaturity}`}
            color="danger"
          />
          <TotalRow {...amountProps} label="You get now" amount={principal} />
        </DetailList>
        {isPositive(investment.accruedInterest) && (
          <Text variant="caption" color="textMuted" align="center">
            {`You don’t keep the ${formatAmount(investment.accruedInterest, currency)} earned so far.`}
          </Text>
        )}
      </ConfirmPaymentSheet>
    </>
  );
}

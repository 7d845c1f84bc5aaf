import type { InvestmentResponse } from "@canji/api-client";
import { useState } from "react";

import { Button } from "@/components/Button";
import { AmountRow, DetailList } from "@/components/DetailList";
import { TotalRow } from "@/components/TotalRow";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import { useIsOnline } from "@/hooks/useIsOnline";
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
          <AmountRow
            {...amountProps}
            label="Of that, earned so far"
            amount={investment.accruedInterest}
          />
          <TotalRow {...amountProps} label="You get now" amount={principal} />
        </DetailList>
      </ConfirmPaymentSheet>
    </>
  );
}

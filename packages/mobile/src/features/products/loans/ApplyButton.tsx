import type { LoanTermResponse } from "@canji/api-client";
import { useState } from "react";

import { Button } from "@/components/Button";
import { DetailRow } from "@/components/DetailList";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatNaira } from "@/utils/formatAmount";
import { formatCount } from "@/utils/formatText";

import { formatDueDate, type LoanCost } from "./loanApplication";
import { LoanCostCard } from "./LoanCostCard";

export function ApplyButton({
  cost,
  term,
  ineligibilityDays,
  pauseMessage,
}: {
  cost: LoanCost;
  term: LoanTermResponse;
  ineligibilityDays: number;
  pauseMessage: string | undefined;
}) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { principalNgn, tenorDays } = cost;

  return (
    <>
      <Button
        label={`Apply for ${formatNaira(principalNgn)}`}
        disabled={!isOnline || pauseMessage !== undefined}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmPaymentSheet
        title={`Borrow for ${formatCount(tenorDays, "day")}`}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        requirements={{ unavailableMessage: pauseMessage }}
        payment={{
          path: "/v1/loans",
          body: { principalNgn, tenorDays },
          resourceType: "loan",
          description: `${formatNaira(principalNgn)} loan application`,
        }}
      >
        <LoanCostCard cost={cost} isOffer>
          <DetailRow
            label="Due, if approved today"
            value={formatDueDate(term)}
          />
          <DetailRow
            label="If you’re late"
            value={`No loans for ${formatCount(ineligibilityDays, "day")}`}
          />
        </LoanCostCard>
      </ConfirmPaymentSheet>
    </>
  );
}

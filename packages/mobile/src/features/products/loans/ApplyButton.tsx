import { useState } from "react";

import { Button } from "@/components/Button";
import { DetailRow } from "@/components/DetailList";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatNaira } from "@/utils/formatAmount";
import { formatDate } from "@/utils/formatDate";
import { formatCount } from "@/utils/formatText";

import type { LoanCost } from "./loanApplication";
import { LoanCostCard } from "./LoanCostCard";

export function ApplyButton({
  cost,
  dueAt,
}: {
  cost: LoanCost;
  dueAt: string;
}) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { principalNgn, tenorDays } = cost;

  return (
    <>
      <Button
        label={`Apply for ${formatNaira(principalNgn)}`}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmPaymentSheet
        title={`Borrow for ${formatCount(tenorDays, "day")}`}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        payment={{
          path: "/v1/loans",
          body: { principalNgn, tenorDays },
          resourceType: "loan",
          description: `${formatNaira(principalNgn)} loan application`,
        }}
      >
        <LoanCostCard cost={cost} isOffer>
          <DetailRow label="Due, if approved today" value={formatDate(dueAt)} />
        </LoanCostCard>
      </ConfirmPaymentSheet>
    </>
  );
}

import type { LoanRequest } from "@canji/api-client";
import { useState } from "react";

import { Button } from "@/components/Button";
import { ConfirmPaymentSheet } from "@/features/payments/ConfirmPaymentSheet";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatNaira } from "@/utils/formatAmount";
import { formatCount } from "@/utils/formatText";

import { type LoanCost } from "./loanApplication";
import { LoanCostCard } from "./LoanCostCard";

export function ApplyButton({ cost }: { cost: LoanCost }) {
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
          body: { principalNgn, tenorDays } satisfies Omit<LoanRequest, "pin">,
          resourceType: "loan",
          description: `${formatNaira(principalNgn)} loan application`,
        }}
      >
        <LoanCostCard cost={cost} isOffer />
      </ConfirmPaymentSheet>
    </>
  );
}

import type { LoanTermResponse } from "@canji/api-client";
import { useState } from "react";

import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { ConfirmDisclosureSheet } from "@/features/money/payments/ConfirmDisclosureSheet";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatNaira } from "@/utils/formatAmount";
import { formatCount } from "@/utils/formatText";

import {
  describeLateTerms,
  formatDueDate,
  type LoanCost,
} from "./loanApplication";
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
      <ConfirmDisclosureSheet
        title={`Borrow for ${formatCount(tenorDays, "day")}`}
        disclosureTitle="Before you borrow"
        disclosure={
          <Text variant="caption">
            <Text variant="labelStrong">{`Due ${formatDueDate(term)}, if approved today.`}</Text>{" "}
            {describeLateTerms(ineligibilityDays)}
          </Text>
        }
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
        <LoanCostCard cost={cost} isOffer />
      </ConfirmDisclosureSheet>
    </>
  );
}

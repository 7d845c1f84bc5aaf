import type { LoanTermResponse } from "@canji/api-client";

import { AmountRow, DetailList, DetailRow } from "@/components/DetailList";
import { StatusTimeline } from "@/components/StatusTimeline";
import { Text } from "@/components/Text";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { isPositive } from "@/utils/decimal";
import { formatNaira, formatPercent } from "@/utils/formatAmount";

import {
  describeLateTerms,
  formatDueDate,
  type LoanCost,
} from "./loanApplication";
import { LoanCostCard } from "./LoanCostCard";

type OfferProps = { cost: LoanCost; term: LoanTermResponse };

/** Shows as much of the offer as fits above the keypad. */
export function OfferPreview({ cost, term }: OfferProps) {
  const hasPrincipal = isPositive(cost.principalNgn);

  if (useIsCompactHeight()) {
    return hasPrincipal ? (
      <DetailList>
        <AmountRow
          label={`You pay back by ${formatDueDate(term)}`}
          amount={cost.totalNgn}
          code="NGN"
          variant="bodyStrong"
          isAlwaysVisible
        />
      </DetailList>
    ) : null;
  }
  return hasPrincipal ? (
    <LoanCostCard cost={cost} isOffer />
  ) : (
    <DetailList>
      <DetailRow
        label="Interest"
        value={`${formatPercent(term.ratePct)} flat`}
      />
      <DetailRow
        label="As a yearly rate"
        value={formatPercent(term.yearlyRatePct)}
      />
      <DetailRow label="Due, if approved today" value={formatDueDate(term)} />
    </DetailList>
  );
}

export function OfferDetails({
  cost,
  term,
  ineligibilityDays,
}: OfferProps & { ineligibilityDays: number }) {
  return (
    <>
      <LoanCostCard cost={cost} isOffer />
      <StatusTimeline
        steps={[
          {
            label: `${formatNaira(cost.principalNgn)} to your wallet`,
            state: "current",
            time: "On approval",
          },
          {
            label: `${formatNaira(cost.totalNgn)} due`,
            state: "upcoming",
            time: formatDueDate(term),
          },
        ]}
      />
      <Text variant="caption" color="textMuted">
        Days count from approval and end at midnight in Lagos. Pay early or in
        parts at no extra cost.
      </Text>
      <Text variant="caption" color="textMuted">
        {describeLateTerms(ineligibilityDays)}
      </Text>
    </>
  );
}

import type { PerformanceResponse } from "@canji/api-client";

import { AmountRow, DetailList } from "@/components/DetailList";
import { TotalRow } from "@/components/TotalRow";
import { Decimal } from "@/utils/decimal";
import { formatDate } from "@/utils/formatDate";

/** The figures that add up to the wallet's value now. */
export function GainBreakdown({
  performance,
}: {
  performance: PerformanceResponse;
}) {
  const { baseCurrency: code, startValue, outflow, fees } = performance;
  const startLabel =
    performance.period === "24h"
      ? "Value 24 hours ago"
      : `Value on ${formatDate(performance.startTime)}`;
  const changes = [
    { label: "Money in", amount: performance.inflow },
    { label: "Money out", amount: outflow && negateAmount(outflow) },
    { label: "Price moves", amount: performance.priceGain },
    { label: "Fees", amount: fees && negateAmount(fees) },
  ];

  if (startValue === null) {
    return null;
  }
  return (
    <DetailList>
      <AmountRow label={startLabel} amount={startValue} code={code} />
      {changes.map(
        ({ label, amount }) =>
          amount !== null && (
            <AmountRow
              key={label}
              label={label}
              amount={amount}
              code={code}
              isSigned
            />
          ),
      )}
      <TotalRow label="Value now" amount={performance.endValue} code={code} />
    </DetailList>
  );
}

function negateAmount(amount: string): string {
  return Decimal(0).minus(amount).toFixed();
}

import type { BaseCurrency } from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import { HeroCard } from "@/components/HeroCard";
import { Text } from "@/components/Text";
import { isPositive } from "@/utils/decimal";

type EarningsCardProps = {
  label: string;
  currency: BaseCurrency;
  accruedValue: string;
  accruedInterest: string;
};

export function EarningsCard({
  label,
  currency,
  accruedValue,
  accruedInterest,
}: EarningsCardProps) {
  return (
    <HeroCard label={label} amount={accruedValue} code={currency}>
      {isPositive(accruedInterest) ? (
        <Text variant="label" color="onHeaderSuccess">
          <AmountText
            amount={accruedInterest}
            code={currency}
            variant="label"
            color="onHeaderSuccess"
            isSigned
          />{" "}
          earned so far
        </Text>
      ) : (
        <Text variant="label" color="onHeaderMuted">
          Interest is added every day
        </Text>
      )}
    </HeroCard>
  );
}

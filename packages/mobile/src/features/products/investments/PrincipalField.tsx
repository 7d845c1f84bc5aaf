import type { PortfolioResponse } from "@canji/api-client";

import { AmountHint } from "@/components/AmountHint";
import { AmountInput } from "@/components/AmountInput";
import { SourcePicker } from "@/components/SourcePicker";
import { VStack } from "@/components/Stack";
import { getBalance } from "@/hooks/usePortfolio";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { formatCompactAmount } from "@/utils/formatAmount";

import type { InvestmentFormState } from "./useInvestmentForm";

type PrincipalFieldProps = {
  form: InvestmentFormState;
  portfolio: PortfolioResponse;
};

export function PrincipalField({ form, portfolio }: PrincipalFieldProps) {
  const { currency } = form.order;
  const minimum = formatCompactAmount(form.minimum, currency);

  return (
    <VStack align="center" gap="sm">
      <SourcePicker
        sheetTitle="Invest in"
        source={getBalance(portfolio, currency)}
        balances={[getBalance(portfolio, "USD"), getBalance(portfolio, "NGN")]}
        onSelect={(code) => form.setCurrency(code === "NGN" ? "NGN" : "USD")}
      />
      <AmountInput
        label="Amount to invest"
        text={form.text}
        code={currency}
        decimals={FIAT_DECIMALS}
        hasError={!form.hasEnoughFunds}
        onPaste={form.setText}
      />
      <AmountHint
        hint={`Minimum ${minimum}`}
        error={
          form.isBelowMinimum
            ? `The minimum for this plan is ${minimum}.`
            : undefined
        }
      />
    </VStack>
  );
}

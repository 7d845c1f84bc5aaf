import type { PortfolioResponse } from "@canji/api-client";

import { AmountCaption } from "@/components/AmountCaption";
import { AmountInput } from "@/components/AmountInput";
import { SourcePicker } from "@/components/SourcePicker";
import { VStack } from "@/components/Stack";
import { getBalance } from "@/hooks/usePortfolio";
import { formatCompactAmount } from "@/utils/formatAmount";

import type { InvestmentFormState } from "./useInvestmentForm";

type PrincipalFieldProps = {
  form: InvestmentFormState;
  portfolio: PortfolioResponse;
};

export function PrincipalField({ form, portfolio }: PrincipalFieldProps) {
  const { entry, amountError } = form;
  const { currency } = form.order;
  const minimum = formatCompactAmount(form.minimum, currency);

  return (
    <VStack align="center" gap="sm">
      <SourcePicker
        sheetTitle="Invest in"
        source={entry.balance}
        balances={[getBalance(portfolio, "USD"), getBalance(portfolio, "NGN")]}
        onSelect={(code) => form.setCurrency(code === "NGN" ? "NGN" : "USD")}
      />
      <AmountInput
        label="Amount to invest"
        text={entry.text}
        code={currency}
        decimals={entry.decimals}
        hasError={amountError?.code === "insufficient_funds"}
        onPaste={entry.changeText}
      />
      <AmountCaption
        helperText={`Minimum ${minimum}`}
        error={
          amountError?.code === "below_minimum"
            ? amountError.message
            : undefined
        }
      />
    </VStack>
  );
}

import type { PortfolioResponse } from "@canji/api-client";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { AmountHint } from "@/components/AmountHint";
import { AmountInput } from "@/components/AmountInput";
import { AmountText } from "@/components/AmountText";
import { AssetIcon } from "@/components/AssetIcon";
import { AssetSheet } from "@/components/AssetSheet";
import { Chip } from "@/components/Chip";
import { Column, Row } from "@/components/Stack";
import { getBalance } from "@/hooks/usePortfolio";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { Decimal, isPositive } from "@/utils/decimal";

import type { InvestmentFormState } from "./useInvestmentForm";

type PrincipalFieldProps = {
  form: InvestmentFormState;
  portfolio: PortfolioResponse;
};

export function PrincipalField({ form, portfolio }: PrincipalFieldProps) {
  const { order, available, formattedMinimum } = form;

  return (
    <Column justify="center" gap="sm" style={styles.field}>
      <AmountInput
        label="Amount to invest"
        text={form.text}
        code={order.currency}
        decimals={FIAT_DECIMALS}
        hasError={!form.hasEnoughFunds}
        onPaste={form.setText}
      />
      <AmountHint
        hint={`Minimum ${formattedMinimum}`}
        error={
          form.isBelowMinimum
            ? `The minimum for this plan is ${formattedMinimum}.`
            : undefined
        }
      />
      <Row justify="center" gap="sm" wraps>
        <CurrencyPicker form={form} portfolio={portfolio} />
        <Chip
          label="Max"
          color="link"
          background="linkBackground"
          disabled={!isPositive(available)}
          onPress={() => form.setText(Decimal(available).toFixed())}
        />
      </Row>
    </Column>
  );
}

function CurrencyPicker({ form, portfolio }: PrincipalFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { currency } = form.order;

  return (
    <>
      <Chip
        accessibilityLabel={`Invest in ${currency}`}
        leading={<AssetIcon code={currency} size={24} />}
        label={
          <>
            {currency} ·{" "}
            <AmountText
              amount={form.available}
              code={currency}
              variant="labelStrong"
            />
          </>
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <AssetSheet
        title="Invest in"
        isOpen={isOpen}
        balances={[getBalance(portfolio, "USD"), getBalance(portfolio, "NGN")]}
        value={currency}
        onSelect={(code) => form.setCurrency(code === "NGN" ? "NGN" : "USD")}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });

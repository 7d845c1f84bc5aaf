import type { BillAmountBounds, BillCategory } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { FormTextField } from "@/components/FormTextField";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { spacing, textVariants } from "@/theme";
import { FIAT_CURRENCIES } from "@/utils/currencies";
import { formatAmount } from "@/utils/formatAmount";

import { OptionGrid } from "./OptionGrid";
import type { BillForm } from "./useBillForm";

const AIRTIME_PRESETS = ["100", "200", "500", "1000", "2000", "5000"];
const ELECTRICITY_PRESETS = ["1000", "2000", "5000", "10000", "20000", "50000"];

type BillAmountFieldProps = {
  category: BillCategory;
  bounds: BillAmountBounds;
  form: BillForm;
};

export function BillAmountField({
  category,
  bounds: { minimum, maximum },
  form,
}: BillAmountFieldProps) {
  const presets =
    category === "airtime" ? AIRTIME_PRESETS : ELECTRICITY_PRESETS;

  return (
    <Column gap="lg">
      <FormTextField
        control={form.control}
        name="amount"
        label="Amount"
        placeholder="0"
        inputMode="decimal"
        hint={
          maximum === null
            ? `${formatNaira(minimum)} or more`
            : `${formatNaira(minimum)} to ${formatNaira(maximum)}`
        }
        leading={
          <Text aria-hidden variant="bodyStrong" style={styles.symbol}>
            {FIAT_CURRENCIES.NGN.symbol}
          </Text>
        }
        style={styles.input}
      />
      <OptionGrid
        label="Or pick an amount"
        columnCount={3}
        options={presets.map((amount) => ({ code: amount }))}
        selectedCode={form.amount}
        onSelect={(amount) =>
          form.setValue("amount", amount, { shouldValidate: true })
        }
        renderOption={({ code }) => (
          <Text variant="bodyStrong">{formatNaira(code)}</Text>
        )}
      />
    </Column>
  );
}

function formatNaira(amount: string): string {
  return formatAmount(amount, "NGN", { precision: "compact" });
}

const styles = StyleSheet.create({
  symbol: {
    fontSize: textVariants.amount.fontSize * 0.9,
    lineHeight: textVariants.amount.lineHeight,
    marginRight: -spacing.xs,
  },
  input: {
    fontFamily: textVariants.amount.fontFamily,
    fontSize: textVariants.amount.fontSize,
  },
});

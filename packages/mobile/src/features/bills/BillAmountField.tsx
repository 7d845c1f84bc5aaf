import type { BillAmountBounds, BillCategory } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { FormTextField } from "@/components/FormTextField";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { spacing, textVariants } from "@/theme";
import { FIAT_CURRENCIES } from "@/utils/currencies";
import { formatAmount } from "@/utils/formatAmount";

import type { BillForm } from "./useBillForm";

const AIRTIME_PRESETS = ["200", "500", "1000", "2000"];
const ELECTRICITY_PRESETS = ["2000", "5000", "10000", "20000"];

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
    <Column gap="md">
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
      <Row gap="sm">
        {presets.map((amount) => (
          <Chip
            key={amount}
            label={formatNaira(amount)}
            isSelected={amount === form.amount}
            fillsRow
            onPress={() =>
              form.setValue("amount", amount, { shouldValidate: true })
            }
          />
        ))}
      </Row>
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

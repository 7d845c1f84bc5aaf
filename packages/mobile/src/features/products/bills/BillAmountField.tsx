import type { BillAmountBounds, BillCategory } from "@canji/api-client";
import { useState } from "react";
import { useController } from "react-hook-form";

import { Field } from "@/components/Field";
import { OptionGrid } from "@/components/OptionGrid";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { AmountTextInput } from "@/features/money/amounts/AmountTextInput";
import { formatNaira } from "@/utils/formatAmount";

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
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({
    control: form.control,
    name: "amount",
  });
  const presets =
    category === "airtime" ? AIRTIME_PRESETS : ELECTRICITY_PRESETS;
  const range =
    maximum === null
      ? `${formatNaira(minimum)} or more`
      : `${formatNaira(minimum)} to ${formatNaira(maximum)}`;

  return (
    <VStack gap="md">
      <Field
        label={`Amount (${range})`}
        error={fieldState.error?.message}
        isFocused={isFocused}
      >
        <VStack flex={1}>
          <AmountTextInput
            text={field.value}
            code="NGN"
            accessibilityLabel="Amount"
            onChangeText={field.onChange}
            onFocusChange={setIsFocused}
          />
        </VStack>
      </Field>
      <OptionGrid
        label="Common amounts"
        isLabelHidden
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
    </VStack>
  );
}

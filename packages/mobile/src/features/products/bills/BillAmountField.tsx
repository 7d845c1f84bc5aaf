import type { BillAmountBounds, BillCategory } from "@canji/api-client";
import { useDebounce } from "use-debounce";

import { OptionGrid } from "@/components/OptionGrid";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { PlainAmountField } from "@/features/money/amounts/PlainAmountField";
import { formatNaira } from "@/utils/formatAmount";

import { ERROR_DELAY_MS, type BillForm } from "./useBillForm";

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
  form: { entry, amountError },
}: BillAmountFieldProps) {
  const [debouncedText] = useDebounce(entry.text, ERROR_DELAY_MS);
  // The footer shows a lack of funds, as it does for a plan.
  const showsError =
    debouncedText === entry.text && amountError?.code !== "insufficient_funds";
  const presets =
    category === "airtime" ? AIRTIME_PRESETS : ELECTRICITY_PRESETS;
  const range =
    maximum === null
      ? `${formatNaira(minimum)} or more`
      : `${formatNaira(minimum)} to ${formatNaira(maximum)}`;

  return (
    <VStack gap="md">
      <PlainAmountField
        label={`Amount (${range})`}
        accessibilityLabel="Amount"
        entry={entry}
        error={showsError ? amountError?.message : undefined}
      />
      <OptionGrid
        label="Common amounts"
        isLabelHidden
        columnCount={3}
        options={presets.map((amount) => ({ code: amount }))}
        selectedCode={entry.amount}
        onSelect={(amount) => entry.setAmount(amount)}
        renderOption={({ code }) => (
          <Text variant="bodyStrong">{formatNaira(code)}</Text>
        )}
      />
    </VStack>
  );
}

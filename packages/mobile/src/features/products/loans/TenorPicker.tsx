import type { LoanTermResponse } from "@canji/api-client";

import { OptionGrid } from "@/components/OptionGrid";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { formatPercent } from "@/utils/formatAmount";
import { formatCount } from "@/utils/formatText";

type TenorPickerProps = {
  terms: LoanTermResponse[];
  value: number;
  onChange: (tenorDays: number) => void;
};

export function TenorPicker({ terms, value, onChange }: TenorPickerProps) {
  return (
    <OptionGrid
      label="Pay back in"
      columnCount={4}
      options={terms.map((term) => ({ ...term, code: term.tenorDays }))}
      selectedCode={value}
      onSelect={onChange}
      renderOption={({ tenorDays, ratePct }) => (
        <VStack align="center">
          <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            {formatCount(tenorDays, "day")}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatPercent(ratePct)}
          </Text>
        </VStack>
      )}
    />
  );
}

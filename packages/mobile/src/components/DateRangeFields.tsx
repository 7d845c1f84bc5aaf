import { useState } from "react";
import { shallowEqual } from "react-redux";

import { useIsLargeText } from "@/hooks/useIsLargeText";
import {
  getLagosDate,
  listRangePresets,
  setRangeEnd,
  type DateRange,
} from "@/utils/calendar";

import { Chip } from "./Chip";
import { DateField } from "./DateField";
import { HStack, VStack } from "./Stack";

// An office can ask for a period that starts before the account was opened.
const MIN_DATE = "2000-01-01";
const RANGE_ENDS = [
  { end: "fromDate", label: "First day" },
  { end: "toDate", label: "Last day" },
] as const;

type DateRangeFieldsProps = {
  value: DateRange;
  onChange: (range: DateRange) => void;
};

/** Picks a period that ends today or earlier. The dates that it reports are always in order. */
export function DateRangeFields({ value, onChange }: DateRangeFieldsProps) {
  const [today] = useState(getLagosDate);
  const isLargeText = useIsLargeText();
  const FieldStack = isLargeText ? VStack : HStack;

  return (
    <VStack gap="md">
      <FieldStack gap="md">
        {RANGE_ENDS.map(({ end, label }) => (
          <VStack key={end} flex={isLargeText ? undefined : 1}>
            <DateField
              label={label}
              value={value[end]}
              minDate={MIN_DATE}
              maxDate={today}
              onSelect={(date) => onChange(setRangeEnd(value, end, date))}
            />
          </VStack>
        ))}
      </FieldStack>
      <HStack gap="sm" wraps={isLargeText}>
        {listRangePresets(today).map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            fillsRow={!isLargeText}
            isSelected={shallowEqual(range, value)}
            onPress={() => onChange(range)}
          />
        ))}
      </HStack>
    </VStack>
  );
}

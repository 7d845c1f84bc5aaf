import { parseISO } from "date-fns/parseISO";
import { useState } from "react";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { DateRangeFields } from "@/components/DateRangeFields";
import { Sheet } from "@/components/Sheet";
import {
  getLagosDate,
  listRangePresets,
  type DateRange,
} from "@/utils/calendar";
import { formatDate } from "@/utils/formatDate";

type DateFilterChipProps = {
  value: DateRange | undefined;
  onChange: (value: DateRange | undefined) => void;
};

export function DateFilterChip({ value, onChange }: DateFilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(getDefaultRange);
  const rangeText = value && formatRange(value);

  function openSheet() {
    setDraft(value ?? getDefaultRange());
    setIsOpen(true);
  }

  function applyRange(range: DateRange | undefined) {
    setIsOpen(false);
    onChange(range);
  }

  return (
    <>
      <Chip
        label={rangeText ?? "Date"}
        accessibilityLabel={`Date: ${rangeText ?? "Any date"}`}
        isSelected={value !== undefined}
        hasChevron
        onPress={openSheet}
      />
      <Sheet title="Date" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <DateRangeFields value={draft} onChange={setDraft} />
        <Button label="Show these days" onPress={() => applyRange(draft)} />
        {value && (
          <Button
            label="Any date"
            variant="secondary"
            onPress={() => applyRange(undefined)}
          />
        )}
      </Sheet>
    </>
  );
}

function getDefaultRange(): DateRange {
  return listRangePresets(getLagosDate())[0].range;
}

/** "4 Jan" or "4 Jan – 8 Jan" */
function formatRange({ fromDate, toDate }: DateRange): string {
  const dates = fromDate === toDate ? [fromDate] : [fromDate, toDate];
  return dates.map((date) => formatDate(parseISO(date))).join(" – ");
}

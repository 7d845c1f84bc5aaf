import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";

import { Calendar, type CalendarProps } from "./Calendar";
import { SelectField } from "./SelectField";
import { Sheet } from "./Sheet";

/** A field that opens a calendar in a bottom sheet. */
export function DateField({
  label,
  onSelect,
  ...calendarProps
}: CalendarProps & { label: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        placeholder="Choose a day"
        value={format(parseISO(calendarProps.value), "d MMM yyyy")}
        // In half of a small phone's width, a chevron would cut off the year.
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Calendar
          {...calendarProps}
          onSelect={(date) => {
            setIsOpen(false);
            onSelect(date);
          }}
        />
      </Sheet>
    </>
  );
}

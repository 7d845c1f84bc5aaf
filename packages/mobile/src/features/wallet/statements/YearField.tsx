import { useState } from "react";

import { OptionSheet } from "@/components/OptionSheet";
import { SelectField } from "@/components/SelectField";
import { useProfile } from "@/hooks/useProfile";
import { getLagosYear } from "@/utils/calendar";

type YearFieldProps = { value: number; onChange: (year: number) => void };

/** Offers each year since the account was opened, newest first. */
export function YearField({ value, onChange }: YearFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [currentYear] = useState(getLagosYear);
  const pastYearCount = Math.max(
    0,
    currentYear - getLagosYear(useProfile().createdAt),
  );
  const formatYear = (year: number) =>
    year === currentYear ? `${year} so far` : String(year);
  const options = Array.from({ length: pastYearCount + 1 }, (_, index) => ({
    value: currentYear - index,
    title: formatYear(currentYear - index),
  }));

  return (
    <>
      <SelectField
        label="Year"
        placeholder="Choose a year"
        value={formatYear(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Year"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

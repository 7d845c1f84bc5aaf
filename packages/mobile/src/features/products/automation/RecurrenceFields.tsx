import type { AssetCode, Frequency } from "@canji/api-client";
import { format } from "date-fns/format";
import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";

import { Chip } from "@/components/Chip";
import { HStack } from "@/components/Stack";
import { StatusTimeline } from "@/components/StatusTimeline";
import { Text } from "@/components/Text";
import type { Recurrence } from "@/routes/automation";
import { isPositive } from "@/utils/decimal";
import { formatCompactAmount } from "@/utils/formatAmount";

import { DayGrid } from "./DayGrid";
import {
  createMonthlyRecurrence,
  createRecurrence,
  formatRunDate,
  listRunDates,
  shiftDate,
} from "./recurrence";

const FREQUENCY_OPTIONS: { value: Frequency; label: string }[] = [
  { value: "daily", label: "Daily" },
  { value: "weekly", label: "Weekly" },
  { value: "biweekly", label: "2 weeks" },
  { value: "monthly", label: "Monthly" },
];
const PREVIEW_COUNT = 3;

type DayPickerProps = {
  recurrence: Recurrence;
  /** The first day that the user can choose. */
  earliestDate: string;
  onChange: (recurrence: Recurrence) => void;
};

type RecurrenceFieldsProps = DayPickerProps & {
  cost: { amount: string; code: AssetCode };
  isBuy: boolean;
};

export function RecurrenceFields({
  cost,
  isBuy,
  ...pickerProps
}: RecurrenceFieldsProps) {
  const { recurrence, earliestDate, onChange } = pickerProps;
  const runDates = listRunDates(
    recurrence,
    recurrence.startDate,
    PREVIEW_COUNT,
  );
  const amount = isPositive(cost.amount)
    ? formatCompactAmount(cost.amount, cost.code)
    : undefined;

  return (
    <>
      <HStack gap="sm">
        {FREQUENCY_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === recurrence.frequency}
            fillsRow
            onPress={() =>
              value !== recurrence.frequency &&
              onChange(createRecurrence(value, earliestDate))
            }
          />
        ))}
      </HStack>
      {recurrence.frequency === "monthly" ? (
        <MonthDayPicker {...pickerProps} />
      ) : (
        recurrence.frequency !== "daily" && <WeekdayPicker {...pickerProps} />
      )}
      <StatusTimeline
        steps={runDates.map((runDate, index) => ({
          label: runDate < earliestDate ? "Now" : formatRunDate(runDate),
          state: index === 0 ? "next" : "upcoming",
          time: amount,
        }))}
      />
      <Text variant="caption" color="textMuted">
        {isBuy
          ? "We buy at 9 am in Lagos, at that moment’s price."
          : "We pay at 9 am in Lagos, from your balance that day."}
      </Text>
    </>
  );
}

function MonthDayPicker({
  recurrence,
  earliestDate,
  onChange,
}: DayPickerProps) {
  const days = Array.from({ length: 31 }, (_, index) => ({
    label: String(index + 1),
    isSelected: index + 1 === recurrence.dayOfMonth,
    onSelect: () => onChange(createMonthlyRecurrence(index + 1, earliestDate)),
  }));
  return <DayGrid label="Day of the month" days={days} />;
}

function WeekdayPicker({ recurrence, earliestDate, onChange }: DayPickerProps) {
  const getWeekday = (date: string) => getISODay(parseISO(date));
  const days = Array.from({ length: 7 }, (_, index) =>
    shiftDate(earliestDate, index),
  )
    .sort((left, right) => getWeekday(left) - getWeekday(right))
    .map((date) => ({
      label: format(parseISO(date), "EEE"),
      isSelected: getWeekday(date) === getWeekday(recurrence.startDate),
      onSelect: () => onChange(createRecurrence(recurrence.frequency, date)),
    }));
  return <DayGrid label="Day of the week" days={days} />;
}

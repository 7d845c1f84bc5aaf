import { addMonths } from "date-fns/addMonths";
import { clamp } from "date-fns/clamp";
import { format } from "date-fns/format";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { maxFontScales, sizes } from "@/theme";
import {
  formatIsoDate,
  getLagosDate,
  listCalendarCells,
} from "@/utils/calendar";

import { CalendarCell, DAY_CELL_WIDTH } from "./CalendarCell";
import { Chip } from "./Chip";
import { IconButton } from "./IconButton";
import { HStack, VStack } from "./Stack";
import { Text } from "./Text";

const WEEKDAY_LABELS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];
const WEEKDAY_ROW_HEIGHT = 28;
const MONTHS_PER_YEAR = 12;

/** Every date is an ISO date, such as "2027-01-31". Both bounds can be selected. */
export type CalendarProps = {
  value: string;
  minDate: string;
  maxDate: string;
  onSelect: (date: string) => void;
};

/** The days of one month. Its title switches to the months of a year. */
export function Calendar(props: CalendarProps) {
  const bounds = {
    start: parseISO(props.minDate),
    end: parseISO(props.maxDate),
  };
  const [month, setMonth] = useState(clamp(parseISO(props.value), bounds));
  const [showsYear, setShowsYear] = useState(false);
  const page = showsYear
    ? { unit: "year", monthCount: MONTHS_PER_YEAR, contains: isSameYear }
    : { unit: "month", monthCount: 1, contains: isSameMonth };
  const title = format(month, showsYear ? "yyyy" : "MMMM yyyy");
  useAnnouncement(title);

  const shiftMonth = (monthCount: number) =>
    setMonth(clamp(addMonths(month, monthCount), bounds));

  return (
    <VStack gap="md">
      <HStack justify="space-between">
        <IconButton
          icon="chevronLeft"
          label={`Previous ${page.unit}`}
          disabled={page.contains(month, bounds.start)}
          onPress={() => shiftMonth(-page.monthCount)}
        />
        <Chip
          label={title}
          accessibilityLabel={`${title}. Choose a ${showsYear ? "day" : "month"}`}
          hasChevron
          isSelected={showsYear}
          onPress={() => setShowsYear(!showsYear)}
        />
        <IconButton
          icon="chevronRight"
          label={`Next ${page.unit}`}
          disabled={page.contains(month, bounds.end)}
          onPress={() => shiftMonth(page.monthCount)}
        />
      </HStack>
      <HStack role="radiogroup" aria-label={title} wraps style={styles.grid}>
        {showsYear ? (
          <MonthCells
            month={month}
            bounds={bounds}
            onSelect={(selectedMonth) => {
              setMonth(selectedMonth);
              setShowsYear(false);
            }}
          />
        ) : (
          <DayCells {...props} month={month} />
        )}
      </HStack>
    </VStack>
  );
}

function DayCells({
  month,
  value,
  minDate,
  maxDate,
  onSelect,
}: CalendarProps & { month: Date }) {
  const [today] = useState(getLagosDate);
  return (
    <>
      {WEEKDAY_LABELS.map((label) => (
        <View key={label} aria-hidden style={styles.weekday}>
          <Text
            variant="tag"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={maxFontScales.inline}
          >
            {label}
          </Text>
        </View>
      ))}
      {listCalendarCells(month).map((day, index) => {
        if (!day) {
          return <View key={index} style={styles.emptyCell} />;
        }
        const date = formatIsoDate(day);
        return (
          <CalendarCell
            key={date}
            label={format(day, "d")}
            accessibilityLabel={format(day, "EEEE, d MMMM yyyy")}
            isSelected={date === value}
            isCurrent={date === today}
            disabled={date < minDate || date > maxDate}
            onSelect={() => onSelect(date)}
          />
        );
      })}
    </>
  );
}

type MonthCellsProps = {
  month: Date;
  bounds: { start: Date; end: Date };
  onSelect: (month: Date) => void;
};

function MonthCells({ month, bounds, onSelect }: MonthCellsProps) {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
    const firstDay = new Date(month.getFullYear(), monthIndex);
    return (
      <CalendarCell
        key={monthIndex}
        unit="month"
        label={format(firstDay, "MMM")}
        accessibilityLabel={format(firstDay, "MMMM yyyy")}
        isSelected={isSameMonth(firstDay, month)}
        disabled={
          firstDay < startOfMonth(bounds.start) || firstDay > bounds.end
        }
        onSelect={() => onSelect(firstDay)}
      />
    );
  });
}

const styles = StyleSheet.create({
  grid: { height: WEEKDAY_ROW_HEIGHT + 6 * sizes.touchTarget },
  weekday: { width: DAY_CELL_WIDTH, height: WEEKDAY_ROW_HEIGHT },
  emptyCell: { width: DAY_CELL_WIDTH, height: sizes.touchTarget },
});

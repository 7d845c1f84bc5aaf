import { CalendarCell } from "@/components/CalendarCell";
import { HStack, VStack } from "@/components/Stack";
import { Text } from "@/components/Text";

type Day = { label: string; isSelected: boolean; onSelect: () => void };

/** Radio buttons in rows of seven, like a calendar. */
export function DayGrid({ label, days }: { label: string; days: Day[] }) {
  return (
    <VStack gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <HStack role="radiogroup" aria-label={label} wraps>
        {days.map((day) => (
          <CalendarCell key={day.label} {...day} />
        ))}
      </HStack>
    </VStack>
  );
}

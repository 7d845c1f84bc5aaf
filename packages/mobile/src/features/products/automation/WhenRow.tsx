import { parseISO } from "date-fns/parseISO";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import type { RootParamList } from "@/routes";
import type { Timing } from "@/routes/automation";
import { maxFontScales, radii, sizes, spacing, useColors } from "@/theme";
import { formatDate } from "@/utils/formatDate";

import { getConditionIcon } from "./InstructionIcon";
import { getFrequencyLabel } from "./recurrence";
import { formatPrice } from "./triggerPrice";

type WhenRowProps = RootParamList["When"] & { onOpen?: () => void };

/** Shows a form's timing, and opens the screen that changes it. */
export function WhenRow({ onOpen, ...params }: WhenRowProps) {
  const navigation = useAppNavigation();
  const colors = useColors();
  const minHeight = useIsCompactHeight() ? sizes.chip : sizes.touchTarget;
  const { icon, label } = describeTiming(params.timing);

  function openScreen() {
    onOpen?.();
    navigation.navigate("When", params);
  }

  return (
    <Touchable
      aria-label={`When: ${label}`}
      hitSlop={(sizes.touchTarget - minHeight) / 2}
      onPress={openScreen}
      style={[styles.row, { minHeight, borderColor: colors.border }]}
    >
      <Icon name={icon} size={20} color="link" />
      <Text color="textMuted" maxFontSizeMultiplier={maxFontScales.inline}>
        When
      </Text>
      <Text
        variant="bodyStrong"
        align="right"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.inline}
        style={styles.value}
      >
        {label}
      </Text>
      <Icon name="chevronRight" size={20} color="textMuted" />
    </Touchable>
  );
}

function describeTiming(timing: Timing | undefined): {
  icon: IconName;
  label: string;
} {
  switch (timing?.kind) {
    case undefined:
      return { icon: "clock", label: "Now" };
    case "order": {
      const { condition, triggerPrice, currency } = timing.trigger;
      return {
        icon: getConditionIcon(condition),
        label: `At ${formatPrice(triggerPrice, currency)}`,
      };
    }
    case "repeat": {
      const { frequency, startDate } = timing.recurrence;
      return {
        icon: "repeat",
        label: `${getFrequencyLabel(frequency)}, ${formatDate(parseISO(startDate))}`,
      };
    }
  }
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  value: { flex: 1 },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/hooks/useIsLargeText";
import { spacing, useColors, type ColorName } from "@/theme";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { HStack } from "./Stack";
import { Text } from "./Text";

const STEP_MARKS = {
  done: { icon: "checkCircleFilled", color: "success", label: "Done" },
  current: { icon: "clockFilled", color: "warning", label: "In progress" },
  next: { icon: "clockFilled", color: "warning", label: "Next" },
  upcoming: { icon: "circle", color: "textMuted", label: "To come" },
  failed: { icon: "closeCircleFilled", color: "danger", label: "Failed" },
} satisfies Record<string, { icon: IconName; color: ColorName; label: string }>;

export type TimelineStep = {
  label: ReactNode;
  state: keyof typeof STEP_MARKS;
  time?: string;
};

export function StatusTimeline({ steps }: { steps: TimelineStep[] }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Card isOutlined>
      {steps.map(({ label, state, time }, index) => (
        <View key={index}>
          {index > 0 && (
            <View
              style={[styles.connector, { backgroundColor: colors.border }]}
            />
          )}
          <HStack accessible gap="md">
            {/* A collapsed view would lose its label. */}
            <View
              collapsable={false}
              role="img"
              aria-label={STEP_MARKS[state].label}
            >
              <Icon
                name={STEP_MARKS[state].icon}
                color={STEP_MARKS[state].color}
              />
            </View>
            <View style={[styles.text, !isLargeText && styles.inlineText]}>
              <Text
                variant="labelStrong"
                color={state === "upcoming" ? "textMuted" : "text"}
                style={styles.label}
              >
                {label}
              </Text>
              {time !== undefined && (
                <Text variant="caption" color="textMuted" style={styles.time}>
                  {time}
                </Text>
              )}
            </View>
          </HStack>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  connector: { width: 2, height: 12, marginLeft: 10, marginVertical: 1 },
  text: { flex: 1 },
  inlineText: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
  },
  label: { flexShrink: 1 },
  time: { flexShrink: 0 },
});

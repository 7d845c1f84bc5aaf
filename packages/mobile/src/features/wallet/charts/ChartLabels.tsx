import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { AmountText, type AmountTextProps } from "@/components/AmountText";
import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { radii, spacing, useColors } from "@/theme";
import { truncatePrice } from "@/utils/formatAmount";

import { findExtremes, type PlottedPoint } from "./chartGeometry";
import { formatAxisStart, formatAxisTime, formatPointTime } from "./periods";

/** The room that the high and the low need above and below the line. */
export const LABEL_HEIGHT = 28;

export type AmountLabelProps = Pick<
  AmountTextProps,
  "code" | "isAlwaysVisible" | "isSigned"
>;

export function ExtremeLabels({
  points,
  width,
  ...amountProps
}: AmountLabelProps & { points: PlottedPoint[]; width: number }) {
  const { high, low } = findExtremes(points);
  const labels = [
    { point: high, top: high.y - LABEL_HEIGHT },
    ...(low === high ? [] : [{ point: low, top: low.y }]),
  ];
  return labels.map(({ point, top }) => (
    <AnchoredLabel key={point.time} x={point.x} top={top} width={width}>
      <AmountText
        {...amountProps}
        amount={truncatePrice(point.amount)}
        precision="compact"
        variant="tag"
        color="textMuted"
      />
    </AnchoredLabel>
  ));
}

export function CursorLabel({
  point,
  spanMs,
  width,
  ...amountProps
}: AmountLabelProps & { point: PlottedPoint; spanMs: number; width: number }) {
  const colors = useColors();
  return (
    <AnchoredLabel x={point.x} top={0} width={width}>
      <View style={[styles.pill, { backgroundColor: colors.text }]}>
        <Text variant="tag" color="background">
          <AmountText
            {...amountProps}
            amount={point.amount}
            variant="tag"
            color="background"
          />
          {` · ${formatPointTime(point.time, spanMs)}`}
        </Text>
      </View>
    </AnchoredLabel>
  );
}

type TimeAxisProps = { startMs: number; spanMs: number; endsNow: boolean };

export function TimeAxis({ startMs, spanMs, endsNow }: TimeAxisProps) {
  const labels = [
    { align: "left", text: formatAxisStart(startMs, spanMs) },
    { align: "center", text: formatAxisTime(startMs + spanMs / 2, spanMs) },
    {
      align: "right",
      text: endsNow ? "Now" : formatAxisTime(startMs + spanMs, spanMs),
    },
  ] as const;
  return (
    <HStack>
      {labels.map(({ align, text }) => (
        <Text
          key={align}
          variant="tag"
          color="textMuted"
          align={align}
          style={styles.timeLabel}
        >
          {text}
        </Text>
      ))}
    </HStack>
  );
}

/** The spacers keep the label near `x` and inside the chart, whatever its width. */
function AnchoredLabel({
  x,
  top,
  width,
  children,
}: PropsWithChildren<{ x: number; top: number; width: number }>) {
  return (
    <HStack style={[styles.track, { top }]}>
      <View style={{ flex: x }} />
      {children}
      <View style={{ flex: width - x }} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  track: { position: "absolute", left: 0, right: 0, height: LABEL_HEIGHT },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  timeLabel: { flex: 1 },
});

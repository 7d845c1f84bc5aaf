import { StyleSheet, View } from "react-native";

import { radii, spacing, tones, useColors, type Tone } from "@/theme";
import { formatUnknownValue } from "@/utils/formatText";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export type StatusTagProps = { label: string; tone: Tone; icon?: IconName };

export function StatusTag({ label, tone, icon }: StatusTagProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="tag" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

/** The tag of a status that only a newer server knows. */
export function describeUnknownStatus(status: string): StatusTagProps {
  return { label: formatUnknownValue(status), tone: "neutral" };
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});

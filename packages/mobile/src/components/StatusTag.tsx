import { StyleSheet, View } from "react-native";

import { radii, spacing, tones, useColors, type Tone } from "@/theme";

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

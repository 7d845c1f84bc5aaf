import { StyleSheet } from "react-native";

import { sizes, tones, useColors, type ColorName } from "@/theme";

import { Circle } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  background?: ColorName;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  background = "surface",
  disabled,
}: IconButtonProps) {
  const colors = useColors();
  // In the dark scheme `primary` is marigold, which would be brown when dimmed.
  const isNeutral = disabled && background === "primary";
  const colorPair = isNeutral
    ? tones.neutral
    : { foreground: color, background };

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, disabled && !isNeutral && styles.dimmed]}
    >
      <Circle size={sizes.badge} backgroundColor={colors[colorPair.background]}>
        <Icon name={icon} color={colorPair.foreground} />
      </Circle>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  dimmed: { opacity: 0.4 },
});

import { StyleSheet } from "react-native";

import { sizes, useColors, type ColorName } from "@/theme";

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
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, disabled && styles.dimmed]}
    >
      <Circle size={sizes.badge} backgroundColor={colors[background]}>
        <Icon name={icon} color={color} />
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

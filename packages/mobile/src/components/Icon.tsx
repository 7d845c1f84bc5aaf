import { View } from "react-native";

import { useColors, type ColorName } from "@/theme";

import { ICONS } from "./icons";

export type IconName = keyof typeof ICONS;

type IconProps = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 22, color = "text" }: IconProps) {
  const colors = useColors();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph width={size} height={size} fill={colors[color]} />
    </View>
  );
}

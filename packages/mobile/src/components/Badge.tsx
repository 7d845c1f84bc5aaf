import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import {
  radii,
  sizes,
  tones,
  useColors,
  type ColorName,
  type Tone,
} from "@/theme";
import { getInitials, hasLetters } from "@/utils/formatText";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type BadgeProps = { tone?: Tone; size?: number };

export function Circle({
  size,
  backgroundColor,
  children,
}: PropsWithChildren<{ size: number; backgroundColor: string }>) {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      {children}
    </View>
  );
}

export function IconBadge({
  icon,
  tone = "info",
  size = sizes.badge,
}: BadgeProps & { icon: IconName }) {
  const colors = useColors();
  return (
    <Circle size={size} backgroundColor={colors[tones[tone].background]}>
      <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
    </Circle>
  );
}

/** Initials in a tone of the theme, or a default avatar if there is no name. */
export function Monogram({
  name,
  tone = "info",
  size = sizes.badge,
}: BadgeProps & { name: string | null }) {
  const colors = useColors();
  if (!name || !hasLetters(name)) {
    return <IconBadge icon="person" tone={tone} size={size} />;
  }
  return (
    <LetterBadge
      letters={getInitials(name)}
      background={colors[tones[tone].background]}
      color={tones[tone].foreground}
      size={size}
    />
  );
}

export function LetterBadge({
  letters,
  background,
  color = "white",
  size = sizes.badge,
}: {
  letters: string;
  background: string;
  color?: ColorName;
  size?: number;
}) {
  return (
    <Circle size={size} backgroundColor={background}>
      <Text
        variant="labelStrong"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
      >
        {letters}
      </Text>
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});

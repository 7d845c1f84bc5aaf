import { StyleSheet } from "react-native";

import { maxFontScales } from "@/theme";

import { IconBadge } from "./Badge";
import type { IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type QuickActionProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
};

export function QuickAction({
  icon,
  label,
  onPress,
  disabled,
}: QuickActionProps) {
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.action, disabled && styles.dimmed]}
    >
      <IconBadge icon={icon} size={52} />
      <Text
        variant="label"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.inline}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignSelf: "flex-start", alignItems: "center", gap: 6 },
  dimmed: { opacity: 0.4 },
});

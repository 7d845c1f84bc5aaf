import { Toggle } from "@ui-kitten/components";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/hooks/useIsLargeText";
import { spacing } from "@/theme";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { VStack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A card of `MenuRow`s, `ToggleRow`s or `ListRow`s. */
export function MenuGroup({ children }: PropsWithChildren) {
  return <Card style={styles.group}>{children}</Card>;
}

type MenuRowProps = {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => unknown;
};

export function MenuRow({
  icon,
  label,
  value,
  isDestructive,
  onPress,
}: MenuRowProps) {
  const color = isDestructive ? "danger" : "text";
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <Text variant="caption" color="textMuted">
      {value}
    </Text>
  );

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name={icon} color={color} />
      <VStack flex={1}>
        <Text variant="bodyMedium" color={color}>
          {label}
        </Text>
        {isLargeText && valueText}
      </VStack>
      {!isLargeText && valueText}
      {!isDestructive && <Icon name="chevronRight" color="textMuted" />}
    </Touchable>
  );
}

type ToggleRowProps = {
  icon?: IconName;
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
};

export function ToggleRow({
  icon,
  label,
  description,
  value,
  onChange,
  disabled,
}: ToggleRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && <Icon name={icon} />}
      <VStack flex={1}>
        <Text variant="bodyMedium">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </VStack>
      {/* The whole row is the control, so the toggle only shows its state. */}
      <View aria-hidden style={[styles.toggle, disabled && styles.dimmed]}>
        <Toggle checked={value} disabled />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: spacing.xs },
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  toggle: { pointerEvents: "none" },
  dimmed: { opacity: 0.4 },
});

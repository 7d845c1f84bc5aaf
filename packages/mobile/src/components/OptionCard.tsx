import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { radii, spacing, useColors } from "@/theme";

import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

type OptionCardProps = ComponentProps<typeof ListRow> & {
  isChecked: boolean;
  onPress: () => unknown;
};

/** A radio button drawn as a full-width card. Its checkmark replaces `accessory`. */
export function OptionCard({
  isChecked,
  accessory,
  disabled,
  onPress,
  ...rowProps
}: OptionCardProps) {
  const colors = useColors();
  const surface = isChecked
    ? { borderColor: colors.link, backgroundColor: colors.linkBackground }
    : { borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, surface]}
    >
      <ListRow
        {...rowProps}
        accessory={
          isChecked ? <Icon name="checkCircleFilled" color="link" /> : accessory
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.card,
    borderWidth: 1.5,
  },
});

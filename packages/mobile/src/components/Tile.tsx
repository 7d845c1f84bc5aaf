import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/theme";

import { IconBadge } from "./Badge";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { VStack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type TileProps = {
  icon: IconName;
  title: string;
  subtitle: ReactNode;
  background: ColorName;
  onPress: () => void;
  disabled?: boolean;
};

/** A large entry point that shares a row with another. */
export function Tile({
  icon,
  title,
  subtitle,
  background,
  onPress,
  disabled,
}: TileProps) {
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, disabled && styles.dimmed]}
    >
      <Card background={background} hasMotif gap="edge" style={styles.card}>
        <IconBadge icon={icon} tone="plain" />
        <VStack>
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </VStack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: "stretch" },
  card: { flexGrow: 1 },
  dimmed: { opacity: 0.5 },
});

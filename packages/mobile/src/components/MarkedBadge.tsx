import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/theme";

import { Circle } from "./Badge";
import { Icon, type IconName } from "./Icon";

/** Draws a small `icon` over the corner of the badge in `children`. */
export function MarkedBadge({
  icon,
  children,
}: PropsWithChildren<{ icon: IconName }>) {
  const colors = useColors();
  return (
    <View>
      {children}
      <View style={styles.mark}>
        <Circle size={20} backgroundColor={colors.background}>
          <Circle size={16} backgroundColor={colors.text}>
            <Icon name={icon} size={11} color="background" />
          </Circle>
        </Circle>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: "absolute", right: -4, bottom: -4 },
});

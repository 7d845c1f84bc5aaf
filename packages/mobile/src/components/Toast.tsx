import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { MOTION_DURATION_MS, radii, sizes, spacing, useColors } from "@/theme";

import { Text } from "./Text";

export function Toast({ message }: { message: string }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const headerBottom = Math.max(insets.top, spacing.sm) + sizes.control;
  useAnnouncement(message);

  return (
    <View style={[styles.overlay, { top: headerBottom + spacing.sm }]}>
      <Animated.View
        entering={FadeInUp.duration(MOTION_DURATION_MS)}
        style={[styles.toast, { backgroundColor: colors.text }]}
      >
        <Text variant="labelStrong" color="background" align="center">
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: spacing.edge,
    right: spacing.edge,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
  },
});

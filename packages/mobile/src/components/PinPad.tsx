import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { spacing, useColors } from "@/theme";

import { Keypad } from "./Keypad";
import { HStack } from "./Stack";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

const PIN_LENGTH = 4;
const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

type PinPadProps = {
  /** Called with the fourth digit. The pad then clears itself. */
  onComplete: (pin: string) => unknown;
  prompt?: string;
  /** A control beside the prompt, such as another way to authorize. */
  promptAccessory?: ReactNode;
  /** Replaces the prompt and shakes the dots. */
  error?: string;
  onForgotPin?: () => void;
  /** `round` fills a screen; `flat` fits a sheet. */
  shape?: "flat" | "round";
  isSubmitting?: boolean;
  disabled?: boolean;
};

export function PinPad({
  onComplete,
  prompt = " ",
  promptAccessory,
  error,
  onForgotPin,
  shape = "flat",
  isSubmitting = false,
  disabled = false,
}: PinPadProps) {
  const colors = useColors();
  const [pin, setPin] = useState("");
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shakeOffset.get() }],
  }));

  useAnnouncement(error);
  useEffect(() => {
    if (error) {
      void notificationAsync(NotificationFeedbackType.Error);
      shakeOffset.set(
        withSequence(
          ...SHAKE_OFFSETS.map((offset) =>
            withTiming(offset, { duration: 50 }),
          ),
        ),
      );
    }
  }, [error, shakeOffset]);

  function handleKeyPress(key: string) {
    if (key === "clear") {
      return setPin("");
    }
    const nextPin = key === "backspace" ? pin.slice(0, -1) : pin + key;
    const isComplete = nextPin.length === PIN_LENGTH;
    setPin(isComplete ? "" : nextPin);
    if (isComplete) {
      onComplete(nextPin);
    }
  }

  return (
    <View
      role="group"
      aria-label="PIN"
      style={[styles.pad, shape === "round" && styles.roundPad]}
    >
      <View style={styles.status}>
        <HStack gap="lg" style={styles.promptRow}>
          <Text
            variant={error ? "labelStrong" : "bodyStrong"}
            color={error ? "danger" : "text"}
            align="center"
            style={styles.prompt}
          >
            {error ?? prompt}
          </Text>
          {promptAccessory}
        </HStack>
        <Animated.View
          accessible
          role="img"
          aria-label={
            isSubmitting
              ? "Checking"
              : `${pin.length} of ${PIN_LENGTH} digits entered`
          }
          style={[styles.dots, shakeStyle]}
        >
          {isSubmitting ? (
            <ActivityIndicator aria-hidden color={colors.link} />
          ) : (
            Array.from({ length: PIN_LENGTH }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  index < pin.length
                    ? { borderColor: colors.text, backgroundColor: colors.text }
                    : { borderColor: colors.textMuted },
                ]}
              />
            ))
          )}
        </Animated.View>
      </View>
      <Keypad
        shape={shape}
        disabled={disabled || isSubmitting}
        onKeyPress={handleKeyPress}
        cornerContent={
          onForgotPin ? (
            <TextButton
              label="Forgot?"
              disabled={isSubmitting}
              onPress={onForgotPin}
            />
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: spacing.sm },
  roundPad: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: spacing.lg,
    paddingBottom: spacing.xl,
  },
  status: { alignItems: "center", gap: spacing.sm },
  promptRow: { minHeight: 22 },
  prompt: { flexShrink: 1 },
  dots: {
    height: 24,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
  },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 1.5 },
});

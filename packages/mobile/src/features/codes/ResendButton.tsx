import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";

const TICK_INTERVAL_MS = 250;

type ResendButtonProps = {
  delaySeconds: number;
  isSending: boolean;
  onPress: () => unknown;
};

/** Counts down from its mount, then offers a new code. Give it the code's id as its key. */
export function ResendButton({
  delaySeconds,
  isSending,
  onPress,
}: ResendButtonProps) {
  const [secondsLeft, setSecondsLeft] = useState(delaySeconds);

  useEffect(() => {
    // Timers are suspended while the user reads the code in another app.
    const deadline = Date.now() + delaySeconds * 1000;
    const timer = setInterval(
      () =>
        setSecondsLeft(Math.max(0, Math.ceil((deadline - Date.now()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [delaySeconds]);

  if (secondsLeft === 0) {
    return (
      <TextButton
        label={isSending ? "Sending…" : "Send again"}
        disabled={isSending}
        onPress={onPress}
      />
    );
  }
  const seconds = String(secondsLeft % 60).padStart(2, "0");
  return (
    <Text variant="caption" color="textMuted" style={styles.countdown}>
      {`Send again in ${Math.floor(secondsLeft / 60)}:${seconds}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ["tabular-nums"] },
});

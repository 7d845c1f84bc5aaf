import { useState } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { useSecondsLeft } from "@/hooks/useSecondsLeft";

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
  const [deadline] = useState(() => Date.now() + delaySeconds * 1000);
  const secondsLeft = useSecondsLeft(deadline);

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

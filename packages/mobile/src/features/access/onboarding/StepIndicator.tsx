import { StyleSheet, View } from "react-native";

import { HStack } from "@/components/Stack";
import { useColors } from "@/theme";

const STEPS = ["contacts", "currency", "code", "pin"] as const;

export function StepIndicator({ step }: { step: (typeof STEPS)[number] }) {
  const colors = useColors();
  const stepIndex = STEPS.indexOf(step);
  return (
    <HStack
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
      style={styles.steps}
    >
      {STEPS.map((name, index) => (
        <View
          key={name}
          style={[
            styles.step,
            {
              backgroundColor:
                index <= stepIndex ? colors.primary : colors.border,
            },
          ]}
        />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 6 },
  step: { width: 32, height: 4, borderRadius: 2 },
});

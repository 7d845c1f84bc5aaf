import { Divider } from "@ui-kitten/components";
import { StyleSheet } from "react-native";

import { useIsLargeText } from "@/hooks/useIsLargeText";

import { AmountText, type AmountTextProps } from "./AmountText";
import { VStack, HStack } from "./Stack";
import { Text } from "./Text";

/** The emphasized last row of a `DetailList`, below a divider. */
export function TotalRow({
  label,
  ...amountProps
}: AmountTextProps & { label: string }) {
  if (useIsLargeText()) {
    return (
      <>
        <Divider />
        <VStack>
          <Text variant="bodyStrong">{label}</Text>
          <AmountText variant="amount" {...amountProps} />
        </VStack>
      </>
    );
  }
  return (
    <>
      <Divider />
      <HStack gap="md">
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <VStack flex={1}>
          <AmountText variant="heading" align="right" {...amountProps} />
        </VStack>
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: "55%" } });

import { Divider } from "@ui-kitten/components";
import { StyleSheet } from "react-native";

import { useIsLargeText } from "@/hooks/useIsLargeText";

import { AmountText, type AmountTextProps } from "./AmountText";
import { Column, Row } from "./Stack";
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
        <Column>
          <Text variant="bodyStrong">{label}</Text>
          <AmountText variant="amount" {...amountProps} />
        </Column>
      </>
    );
  }
  return (
    <>
      <Divider />
      <Row gap="md">
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <Column flex={1}>
          <AmountText variant="heading" align="right" {...amountProps} />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: "55%" } });

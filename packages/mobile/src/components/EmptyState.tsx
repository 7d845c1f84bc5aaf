import { StyleSheet } from "react-native";

import { CoinIllustration, type CoinSymbol } from "@/svgs/CoinIllustration";
import { spacing } from "@/theme";

import { Button, type ButtonProps } from "./Button";
import { Column } from "./Stack";
import { Text } from "./Text";

type EmptyStateProps = {
  symbol: CoinSymbol;
  title: string;
  message: string;
  action?: ButtonProps;
};

export function EmptyState({
  symbol,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.state}>
      <Column align="center" gap="sm">
        <CoinIllustration symbol={symbol} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button size="small" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: spacing.lg },
});

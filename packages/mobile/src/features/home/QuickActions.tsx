import { QuickAction } from "@/components/QuickAction";
import { Row } from "@/components/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function QuickActions({ disabled }: { disabled: boolean }) {
  const navigation = useAppNavigation();
  return (
    <Row gap="xs">
      <QuickAction
        icon="plus"
        label="Buy"
        disabled={disabled}
        onPress={() => navigation.navigate("Trade", { type: "buy" })}
      />
      <QuickAction
        icon="minus"
        label="Sell"
        disabled={disabled}
        onPress={() => navigation.navigate("Trade", { type: "sell" })}
      />
      <QuickAction
        icon="swap"
        label="Swap"
        disabled={disabled}
        onPress={() => navigation.navigate("Trade", { type: "swap" })}
      />
      <QuickAction
        icon="send"
        label="Send"
        disabled={disabled}
        onPress={() => navigation.navigate("Send")}
      />
      <QuickAction
        icon="receive"
        label="Receive"
        disabled={disabled}
        onPress={() => navigation.navigate("Receive")}
      />
    </Row>
  );
}

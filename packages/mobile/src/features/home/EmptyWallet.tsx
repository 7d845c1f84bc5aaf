import { EmptyState, InlineEmptyState } from "@/components/EmptyState";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";

export function EmptyWallet({ disabled }: { disabled: boolean }) {
  const navigation = useAppNavigation();
  const State = useIsCompactHeight() ? InlineEmptyState : EmptyState;
  return (
    <State
      symbol="naira"
      title="Fund your wallet to get started."
      message="Add Naira by bank transfer or USSD."
      action={{
        label: "Fund wallet",
        disabled,
        onPress: () => navigation.navigate("Fund"),
      }}
    />
  );
}

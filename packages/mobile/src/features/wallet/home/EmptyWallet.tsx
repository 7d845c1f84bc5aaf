import { EmptyState, InlineEmptyState } from "@/components/EmptyState";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useAppSelector } from "@/store/hooks";
import type { RootState } from "@/store/rootReducer";

export function EmptyWallet({ disabled }: { disabled: boolean }) {
  const navigation = useAppNavigation();
  const transactionId = useAppSelector(selectPendingCreditId);
  const State = useIsCompactHeight() ? InlineEmptyState : EmptyState;

  if (transactionId) {
    return (
      <State
        symbol="pending"
        title="Waiting for your money"
        message="It will show here once it clears."
        action={{
          label: "See progress",
          onPress: () => navigation.navigate("Transaction", { transactionId }),
        }}
      />
    );
  }
  return (
    <State
      symbol="NGN"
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

function selectPendingCreditId({ walletCache }: RootState) {
  return walletCache.recentTransactions?.find(
    ({ isCredit, status }) => isCredit && status === "pending",
  )?.id;
}

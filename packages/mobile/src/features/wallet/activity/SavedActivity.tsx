import { Screen } from "@/components/Screen";
import { SavedDataBanner } from "@/features/money/transactions/SavedDataBanner";
import { SavedTransactions } from "@/features/money/transactions/SavedTransactions";

/** Replaces Activity while its first page cannot be loaded. */
export function SavedActivity({ onRetry }: { onRetry: () => unknown }) {
  return (
    <Screen kind="tab" title="Activity" onRefresh={onRetry}>
      <SavedDataBanner
        message="This list may be out of date."
        onRetry={onRetry}
      />
      <SavedTransactions />
    </Screen>
  );
}

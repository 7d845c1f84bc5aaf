import { useGetInvestmentQuery } from "@canji/api-client";

import { Screen } from "@/components/Screen";
import { ReceiptPlaceholder } from "@/features/money/payments/ReceiptPlaceholder";
import { TransactionResult } from "@/features/money/transactions/ResultScreen";
import type { ScreenProps } from "@/routes";

/** The Result of the transaction that paid for an investment. */
export function InvestmentResultScreen({
  route,
}: ScreenProps<"InvestmentResult">) {
  const query = useGetInvestmentQuery(route.params);

  return query.data ? (
    <TransactionResult transactionId={query.data.transactionId} />
  ) : (
    <Screen kind="close">
      <ReceiptPlaceholder query={query} />
    </Screen>
  );
}

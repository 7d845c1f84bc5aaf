import { useListTransactionsQuery, type AssetCode } from "@canji/api-client";
import type { ReactNode } from "react";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { TransactionRow } from "@/features/money/transactions/TransactionRow";
import { OverdueLoanBanner } from "@/features/products/loans/OverdueLoanBanner";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";

import { OtherAssetBanner } from "./OtherAssetBanner";
import { OtherFundingMethods } from "./OtherFundingMethods";
import { UnopenedAccountCard } from "./UnopenedAccountCard";
import { useVirtualAccount } from "./useVirtualAccount";
import {
  VirtualAccountCard,
  VirtualAccountSkeleton,
} from "./VirtualAccountCard";

const RECENT_ROW_COUNT = 3;
const DEPOSIT_POLL_INTERVAL_MS = 5_000;

type BankTransferTabProps = { methodControl: ReactNode; assetCode: AssetCode };

export function BankTransferTab({
  methodControl,
  assetCode,
}: BankTransferTabProps) {
  const accountQuery = useVirtualAccount();
  const recentQuery = useListTransactionsQuery(
    { type: ["fund"], limit: RECENT_ROW_COUNT },
    useFallbackPolling(DEPOSIT_POLL_INTERVAL_MS),
  );
  const transactions = recentQuery.data?.items ?? [];

  return (
    <Screen
      title="Fund Naira"
      onRefresh={() =>
        Promise.all([accountQuery.refetch(), recentQuery.refetch()])
      }
    >
      {methodControl}
      <OfflineBanner message="Transfers still arrive. You’ll see them when you reconnect." />
      <OverdueLoanBanner />
      {assetCode === "NGN" ? (
        <Text color="textMuted">
          Send money from any Nigerian bank to your own Canji account number.
        </Text>
      ) : (
        <OtherAssetBanner assetCode={assetCode} />
      )}
      {accountQuery.account ? (
        <VirtualAccountCard account={accountQuery.account} />
      ) : (
        <QueryView
          query={accountQuery}
          subject="your account number"
          isInline
          skeleton={<VirtualAccountSkeleton />}
        >
          {({ status }) => <UnopenedAccountCard status={status} />}
        </QueryView>
      )}
      {transactions.length > 0 && (
        <Section title="Recent funding">
          {transactions.map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} />
          ))}
        </Section>
      )}
      {accountQuery.data && !recentQuery.data && (
        <ErrorBanner
          error={recentQuery.error}
          action={{
            label: "Load recent funding",
            onPress: recentQuery.refetch,
          }}
        />
      )}
      <OtherFundingMethods />
    </Screen>
  );
}

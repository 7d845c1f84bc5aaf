import { useListBankAccountsQuery } from "@canji/api-client";
import { useEffect } from "react";

import { OfflineBanner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";
import { ListSkeleton } from "@/components/Skeleton";
import { chooseSource } from "@/features/money/amounts/chooseSource";
import { useDailyLimit } from "@/features/money/amounts/useDailyLimit";
import { usePortfolio } from "@/hooks/usePortfolio";
import type { ScreenProps } from "@/routes";

import { WithdrawalForm } from "./WithdrawalForm";

export function WithdrawScreen({ navigation, route }: ScreenProps<"Withdraw">) {
  const { params = {} } = route;
  const portfolioQuery = usePortfolio();
  const accountsQuery = useListBankAccountsQuery();
  const limitQuery = useDailyLimit("NGN");
  const accounts = accountsQuery.data?.items;
  const failedQueries = [portfolioQuery, accountsQuery, limitQuery].filter(
    (query) => query.error && !query.data,
  );
  const bankAccount =
    params.bankAccount ?? accounts?.find(({ isDefault }) => isDefault);
  const sourceAsset =
    params.sourceAsset ??
    (portfolioQuery.data &&
      chooseSource(portfolioQuery.data, limitQuery.data?.minimumWithdrawalNgn));

  // Loaded defaults become parameters, so that a later reload cannot change who is paid, or from what.
  const areDefaultsLoaded =
    limitQuery.data !== undefined && accounts !== undefined;
  useEffect(() => {
    if (areDefaultsLoaded) {
      navigation.setParams({ bankAccount, sourceAsset });
    }
  }, [areDefaultsLoaded, bankAccount, navigation, sourceAsset]);

  if (failedQueries.length > 0) {
    return (
      <Screen title="Withdraw">
        <ErrorState
          subject="your accounts"
          error={failedQueries[0]?.error}
          isRetrying={failedQueries.some((query) => query.isFetching)}
          onRetry={() => failedQueries.map((query) => query.refetch())}
        />
      </Screen>
    );
  }
  if (accounts?.length === 0 && !bankAccount) {
    return (
      <Screen title="Withdraw">
        <OfflineBanner />
        <EmptyState
          symbol="bank"
          title="Where should we send it?"
          message="Add any Nigerian bank account. Withdrawals are free, and most arrive within a minute."
          action={{
            label: "Add bank account",
            onPress: () =>
              navigation.navigate("AddBankAccount", { isForWithdrawal: true }),
          }}
        />
      </Screen>
    );
  }
  if (!portfolioQuery.data || !sourceAsset) {
    return (
      <Screen title="Withdraw">
        <ListSkeleton rowCount={2} />
      </Screen>
    );
  }
  return (
    <WithdrawalForm
      portfolio={portfolioQuery.data}
      sourceAsset={sourceAsset}
      initialAmount={params.amount}
      initialNarration={params.narration}
      accounts={accounts ?? []}
      areAccountsLoading={accountsQuery.isFetching}
      destination={bankAccount}
      limit={limitQuery.data}
      timing={sourceAsset === "NGN" ? params.timing : undefined}
      onChange={(changes) => navigation.setParams(changes)}
    />
  );
}

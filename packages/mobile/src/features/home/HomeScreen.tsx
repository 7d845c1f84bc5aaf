import { useListTransactionsQuery } from "@canji/api-client";
import { useIsFocused } from "@react-navigation/native";
import { Layout } from "@ui-kitten/components";
import { StatusBar } from "expo-status-bar";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { TransactionRow } from "@/features/transactions/TransactionRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePortfolio } from "@/hooks/usePortfolio";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useAppSelector } from "@/store/hooks";
import { RECENT_TRANSACTIONS_QUERY } from "@/store/walletCacheSlice";
import { radii, spacing, useColors } from "@/theme";

import { CoinPrices, Holdings, isHeld } from "./AssetLists";
import { HomeBanners } from "./HomeBanners";
import { HomeHeader } from "./HomeHeader";
import { HomeTiles } from "./HomeTiles";
import { QuickActions } from "./QuickActions";

const ACTIVITY_POLL_INTERVAL_MS = 60_000;

export function HomeScreen() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const portfolio = usePortfolio();
  const transactionsQuery = useListTransactionsQuery(
    RECENT_TRANSACTIONS_QUERY,
    useFallbackPolling(ACTIVITY_POLL_INTERVAL_MS),
  );
  const transactions = useAppSelector(
    (state) => state.walletCache.recentTransactions,
  );
  const isCurrent = useIsOnline() && !portfolio.error;

  const refreshHome = () =>
    Promise.all([portfolio.refetch(), transactionsQuery.refetch()]);
  const refreshProps = usePullToRefresh(refreshHome);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, backgroundColor: colors.header },
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      <Layout style={styles.overscrollFill} />
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl {...refreshProps} tintColor={colors.white} />
        }
      >
        <HomeHeader portfolio={portfolio.data} isCurrent={isCurrent} />
        <Layout style={styles.panel}>
          <HomeBanners
            portfolio={portfolio.data}
            hasRefreshFailed={Boolean(portfolio.error)}
            onRetry={refreshHome}
          />
          <QuickActions disabled={!isCurrent} />
          <QueryView query={portfolio} subject="your balances" isInline>
            {(data) =>
              data.balances.some(isHeld) ? (
                <Holdings portfolio={data} isCurrent={isCurrent} />
              ) : (
                <EmptyState
                  symbol="naira"
                  title="Fund your wallet to get started."
                  message="Add Naira by bank transfer or USSD."
                  action={{
                    label: "Fund wallet",
                    disabled: !isCurrent,
                    onPress: () => navigation.navigate("Fund"),
                  }}
                />
              )
            }
          </QueryView>
          <HomeTiles disabled={!isCurrent} />
          {transactions && transactions.length > 0 && (
            <Section
              title="Recent activity"
              action={{
                label: "See all",
                onPress: () =>
                  navigation.navigate("Tabs", { screen: "Activity" }),
              }}
            >
              {transactions.map((transaction) => (
                <TransactionRow
                  key={transaction.id}
                  transaction={transaction}
                />
              ))}
            </Section>
          )}
          {portfolio.data && (
            <CoinPrices portfolio={portfolio.data} isCurrent={isCurrent} />
          )}
        </Layout>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Shows under the panel when iOS bounces past the end.
  overscrollFill: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: "40%",
  },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    gap: spacing.edge,
    marginTop: -radii.sheet,
    padding: spacing.edge,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});

import { useListTransactionsQuery } from "@canji/api-client";
import { useIsFocused } from "@react-navigation/native";
import { Layout } from "@ui-kitten/components";
import { StatusBar } from "expo-status-bar";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { QueryView } from "@/components/QueryView";
import { Skeleton } from "@/components/Skeleton";
import { ComingUpSection } from "@/features/products/automation/ComingUpSection";
import { PayableRequests } from "@/features/products/requests/PayableRequests";
import { QuickActions } from "@/features/wallet/assets/QuickActions";
import { RatesSection } from "@/features/wallet/rates/RatesSection";
import { useRates } from "@/features/wallet/rates/useRates";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePortfolio } from "@/hooks/usePortfolio";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { RECENT_TRANSACTIONS_QUERY } from "@/store/walletCacheSlice";
import { RingMotif } from "@/svgs/RingMotif";
import { radii, spacing, useColors } from "@/theme";
import { isHeld } from "@/utils/balances";

import { EmptyWallet } from "./EmptyWallet";
import { Holdings } from "./Holdings";
import { HomeBanners } from "./HomeBanners";
import { HomeHeader } from "./HomeHeader";
import { HomeTiles } from "./HomeTiles";
import { RecentActivity } from "./RecentActivity";

const ACTIVITY_POLL_INTERVAL_MS = 60_000;

/** Home renders on each change of focus or of a query's status, so its sections are memoized. */
export function HomeScreen() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useIsCompactHeight();
  const portfolio = usePortfolio();
  const rates = useRates();
  const transactionsQuery = useListTransactionsQuery(
    RECENT_TRANSACTIONS_QUERY,
    useFallbackPolling(ACTIVITY_POLL_INTERVAL_MS),
  );
  const isCurrent = useIsOnline() && !portfolio.error;

  const refreshHome = () =>
    Promise.all([
      portfolio.refetch(),
      rates.refetch(),
      transactionsQuery.refetch(),
    ]);
  const refreshProps = usePullToRefresh(refreshHome);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, backgroundColor: colors.header },
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      <RingMotif size={300} color={colors.onHeaderMuted} style={styles.motif} />
      <Layout style={styles.overscrollFill} />
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl {...refreshProps} tintColor={colors.white} />
        }
      >
        <HomeHeader portfolio={portfolio.data} isCurrent={isCurrent} />
        <Layout style={[styles.panel, isCompact && styles.compactPanel]}>
          <HomeBanners
            portfolio={portfolio.data}
            hasRefreshFailed={Boolean(portfolio.error)}
            onRetry={refreshHome}
          />
          <QuickActions disabled={!isCurrent} />
          <PayableRequests />
          <QueryView query={portfolio} subject="your balances" isInline>
            {(data) =>
              data.balances.some(isHeld) ? (
                <Holdings portfolio={data} isCurrent={isCurrent} />
              ) : (
                <EmptyWallet disabled={!isCurrent} />
              )
            }
          </QueryView>
          <QueryView
            query={rates}
            subject="the rates"
            isInline
            skeleton={<Skeleton height={134} color="surface" />}
          >
            {(data) => (
              <RatesSection rates={data} isCurrent={rates.isCurrent} />
            )}
          </QueryView>
          <ComingUpSection />
          <HomeTiles disabled={!isCurrent} />
          <RecentActivity />
        </Layout>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  // The motif is outside the scroll view, because that would clip it at the status bar.
  motif: { top: -85, right: -120 },
  // This fill continues the panel's colour when iOS scrolls past the end. A taller fill would show
  // through the transparent header at 200% text.
  overscrollFill: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: "25%",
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
  compactPanel: { gap: spacing.lg, paddingTop: spacing.md },
});

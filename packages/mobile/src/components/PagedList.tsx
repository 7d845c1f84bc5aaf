import type { Page } from "@canji/api-client";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { FlashList } from "@shopify/flash-list";
import { useContext, useMemo, type ReactElement } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOnline } from "@/hooks/useIsOnline";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { spacing, useColors } from "@/theme";

import { ErrorBanner, OfflineBanner } from "./Banner";
import { QueryView } from "./QueryView";
import { ListSkeleton } from "./Skeleton";

// New items arrive at the top, where FlashList's default would keep them out of view.
const VISIBLE_CONTENT_POSITION = { disabled: true };

type PagedListProps<Item> = {
  /** The result of `pagedLists.<name>.useInfiniteQuery`. */
  query: {
    currentData?: { pages: Page<Item>[] };
    error?: unknown;
    isFetching: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  /** Completes "We couldn’t load …". */
  subject: string;
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactElement;
  /** The default skeleton suits items that are `ListRow`s. */
  skeleton?: ReactElement;
};

/** A cursor-paged list with all of its states. Its `Screen` needs `scrolls={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  subject,
  renderItem,
  emptyState,
  header,
  skeleton,
}: PagedListProps<Item>) {
  const { currentData, error, isFetching, hasNextPage } = query;
  const scrollProps = useScrollProps(query.refetch);
  const items = useMemo(
    () => currentData?.pages.flatMap((page) => page.items),
    [currentData],
  );

  if (!items?.length) {
    return (
      <>
        {items && <StaleListBanner error={error} onRetry={query.refetch} />}
        <ScrollView
          {...scrollProps}
          contentContainerStyle={[
            scrollProps.contentContainerStyle,
            styles.grow,
          ]}
        >
          {header}
          <QueryView
            query={{ ...query, data: items }}
            subject={subject}
            skeleton={skeleton}
            isInline={header !== undefined}
          >
            {() => emptyState}
          </QueryView>
        </ScrollView>
      </>
    );
  }
  const canLoadMore = hasNextPage && !error;
  return (
    <>
      <StaleListBanner error={error} onRetry={query.refetch} />
      <FlashList
        {...scrollProps}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => renderItem(item, items[index - 1])}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        ListHeaderComponent={header}
        ListFooterComponent={canLoadMore ? <ListSkeleton rowCount={2} /> : null}
        // FlashList reports the end once, and RTK Query would ignore that call during a refetch.
        onEndReached={canLoadMore && !isFetching ? query.fetchNextPage : null}
        onEndReachedThreshold={1}
      />
    </>
  );
}

function useScrollProps(refreshList: () => unknown) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(refreshList);
  // The tab bar covers the bottom inset.
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;

  return {
    keyboardDismissMode: "on-drag",
    keyboardShouldPersistTaps: "handled",
    refreshControl: (
      <RefreshControl {...refreshProps} tintColor={colors.textMuted} />
    ),
    contentContainerStyle: {
      paddingHorizontal: spacing.edge,
      paddingBottom: Math.max(isInTab ? 0 : insets.bottom, spacing.lg),
    },
  } as const;
}

function StaleListBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}) {
  const isOnline = useIsOnline();
  if (isOnline && !error) {
    return null;
  }
  return (
    <View style={styles.banner}>
      {isOnline ? (
        <ErrorBanner error={error} onRetry={onRetry} />
      ) : (
        <OfflineBanner message="This list may be out of date." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  banner: { paddingHorizontal: spacing.edge, paddingVertical: spacing.sm },
});

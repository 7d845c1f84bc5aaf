import {
  hasErrorCode,
  pagedLists,
  type TransactionSummary,
} from "@canji/api-client";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { DayHeading } from "@/components/DayHeading";
import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { VStack } from "@/components/Stack";
import { TransactionRow } from "@/features/money/transactions/TransactionRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDebouncedInput } from "@/hooks/useDebouncedInput";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ActivityFilters, TabParamList } from "@/routes/wallet";
import { useAppSelector } from "@/store/hooks";
import { spacing } from "@/theme";
import { MAX_LABEL_LENGTH } from "@/utils/inputLimits";

import { buildActivityQuery } from "./activityFilters";
import { FilterBar } from "./FilterBar";
import { SavedActivity } from "./SavedActivity";

const POLL_INTERVAL_MS = 60_000;

/** Another screen that opens this one with parameters replaces its filters and clears its search. */
export function ActivityScreen({
  route: { params },
}: BottomTabScreenProps<TabParamList, "Activity">) {
  const [appliedParams, setAppliedParams] = useState(params);
  const [filters, setFilters] = useState(params ?? {});
  const [searchText, setSearchText] = useState("");
  if (params !== appliedParams) {
    setAppliedParams(params);
    resetFilters(params);
  }

  const debouncedSearch = useDebouncedInput(searchText.trim());
  const search = searchText === "" ? "" : debouncedSearch;
  const isSearchTooLong = search.length > MAX_LABEL_LENGTH;
  const queryArgument = buildActivityQuery(filters, search);
  const query = pagedLists.transactions.useInfiniteQuery(queryArgument, {
    ...useFallbackPolling(POLL_INTERVAL_MS),
    skip: isSearchTooLong,
  });
  const isFiltered = Object.values(queryArgument).some(Boolean);
  const isListEmpty = query.currentData
    ? !query.currentData.pages[0]?.items.length
    : query.isError;
  const hasSavedActivity = useAppSelector(
    (state) => state.offlineCache.transactions.length > 0,
  );
  const showsControls = isFiltered || !isListEmpty;

  function resetFilters(newFilters: ActivityFilters = {}) {
    setSearchText("");
    setFilters(newFilters);
  }

  if (
    !query.currentData &&
    !isFiltered &&
    hasSavedActivity &&
    hasErrorCode(query.error, "unreachable")
  ) {
    return <SavedActivity onRetry={query.refetch} />;
  }
  return (
    <Screen
      kind="tab"
      title="Activity"
      scrolls={false}
      headerAction={showsControls && <StatementButton {...filters} />}
    >
      {showsControls && (
        <VStack gap="md" style={styles.controls}>
          <SearchField
            label="Search name, amount or note"
            value={searchText}
            onChangeText={setSearchText}
          />
          <FilterBar filters={filters} onChange={setFilters} />
        </VStack>
      )}
      {isSearchTooLong ? (
        <SearchTooLong onClear={() => setSearchText("")} />
      ) : (
        <PagedList
          // A new key returns the list to its top.
          key={JSON.stringify(queryArgument)}
          query={query}
          subject="your activity"
          renderItem={renderTransaction}
          emptyState={
            isFiltered ? (
              <NoMatches onClear={() => resetFilters()} />
            ) : (
              <NoActivity />
            )
          }
        />
      )}
    </Screen>
  );
}

function renderTransaction(
  transaction: TransactionSummary,
  previousTransaction: TransactionSummary | undefined,
) {
  return (
    <>
      <DayHeading item={transaction} previousItem={previousTransaction} />
      <TransactionRow transaction={transaction} isGroupedByDay />
    </>
  );
}

function StatementButton({ assetCode }: ActivityFilters) {
  const navigation = useAppNavigation();
  return (
    <Chip
      icon="download"
      label="Statement"
      accessibilityLabel="Get a statement"
      onPress={() => navigation.navigate("Statement", { assetCode })}
    />
  );
}

function NoMatches({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState
      symbol="search"
      title="Nothing matches"
      message="Try another search or remove a filter."
      action={{ label: "Show everything", onPress: onClear }}
    />
  );
}

function SearchTooLong({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState
      symbol="search"
      title="That search is too long"
      message={`Use up to ${MAX_LABEL_LENGTH} characters, such as a name or a reference.`}
      action={{ label: "Start again", onPress: onClear }}
    />
  );
}

function NoActivity() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      symbol="pending"
      title="No activity yet"
      message="Your payments and trades show here."
      action={{
        label: "Fund wallet",
        disabled: !isOnline,
        onPress: () => navigation.navigate("Fund"),
      }}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.edge, paddingVertical: spacing.xs },
});

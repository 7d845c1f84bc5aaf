import { EmptyState } from "@/components/EmptyState";
import type { QueryState } from "@/components/QueryView";
import { ResultSkeleton } from "@/components/Skeleton";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type ReceiptPlaceholderProps = { query: QueryState<unknown> };

/** Replaces the outcome of an accepted money request until `query` has loaded it. */
export function ReceiptPlaceholder({ query }: ReceiptPlaceholderProps) {
  const title = "We’ve got your request";
  useAnnouncement(query.error ? title : undefined);

  return query.error ? (
    <EmptyState
      symbol="pending"
      title={title}
      message="It reached Canji, so don’t send it again. We just couldn’t load the details."
      action={{
        label: "Load details",
        isLoading: query.isFetching,
        onPress: query.refetch,
      }}
    />
  ) : (
    <ResultSkeleton />
  );
}

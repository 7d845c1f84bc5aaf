import type { ReactNode } from "react";

import { ErrorState } from "./ErrorState";
import { ListSkeleton } from "./Skeleton";

export type QueryState<Data> = {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
};

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  /** Completes "We couldn’t load …". */
  subject: string;
  skeleton?: ReactNode;
  /** Renders a failure as a small card, for a query that fills only one section of a screen. */
  isInline?: boolean;
  children?: (data: Data) => ReactNode;
};

/** Renders a query's data if there is any, and otherwise its loading or failed state. */
export function QueryView<Data>({
  query,
  subject,
  skeleton = <ListSkeleton />,
  isInline,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) {
    return children?.(query.data);
  }
  if (query.error) {
    return (
      <ErrorState
        subject={subject}
        isInline={isInline}
        error={query.error}
        onRetry={query.refetch}
        isRetrying={query.isFetching}
      />
    );
  }
  return skeleton;
}

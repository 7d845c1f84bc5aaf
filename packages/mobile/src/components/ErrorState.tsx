import { hasErrorCode } from "@canji/api-client";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { describeError } from "@/utils/describeError";

import { EmptyState, InlineEmptyState } from "./EmptyState";

type ErrorStateProps = {
  /** Completes "We couldn’t load …". */
  subject: string;
  error: unknown;
  onRetry: () => unknown;
  isRetrying?: boolean;
  isInline?: boolean;
};

export function ErrorState({
  subject,
  error,
  onRetry,
  isRetrying,
  isInline,
}: ErrorStateProps) {
  const title = `We couldn’t load ${subject}`;
  const State = isInline ? InlineEmptyState : EmptyState;
  useAnnouncement(title);
  return (
    <State
      symbol="retry"
      title={title}
      message={
        hasErrorCode(error, "unreachable")
          ? "Check your connection and try again."
          : describeError(error)
      }
      action={{ label: "Try again", onPress: onRetry, isLoading: isRetrying }}
    />
  );
}

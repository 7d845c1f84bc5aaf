import {
  hasErrorCode,
  useGetSharedReceiptQuery,
  type SharedReceiptResponse,
} from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { DetailList, DetailRow } from "@/components/DetailList";
import { EmptyState } from "@/components/EmptyState";
import { FittedText } from "@/components/FittedText";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ResultSkeleton } from "@/components/Skeleton";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { ScreenProps } from "@/routes";
import { CoinIllustration } from "@/svgs/CoinIllustration";

// The receipt is usually another user's, so no live event reports a change.
const POLL_INTERVAL_MS = 10_000;
const APPEARANCE_BY_TONE = {
  success: { symbol: "success", tone: "success" },
  warning: { symbol: "pending", tone: "warning" },
  danger: { symbol: "failure", tone: "danger" },
} as const;

/** The present status of the payment whose receipt link was opened or scanned. */
export function SharedReceiptScreen({
  route,
  navigation,
}: ScreenProps<"SharedReceipt">) {
  const query = useGetSharedReceiptQuery(route.params, {
    refetchOnMountOrArgChange: true,
    pollingInterval: POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  return (
    <Screen kind="close" title="Receipt check" onRefresh={query.refetch}>
      {hasErrorCode(query.error, "not_found", "validation_failed") ? (
        <EmptyState
          symbol="failure"
          title="Canji has no such receipt"
          message="The link is incomplete, or the receipt isn’t real. Don’t rely on it until you see the money."
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryView
          // An earlier reply proves nothing once a check has failed.
          query={{ ...query, data: query.error ? undefined : query.data }}
          subject="this receipt"
          skeleton={<ResultSkeleton />}
        >
          {(receipt) => <CheckedReceipt {...receipt} />}
        </QueryView>
      )}
    </Screen>
  );
}

function CheckedReceipt({ content, status }: SharedReceiptResponse) {
  const { symbol, tone } =
    APPEARANCE_BY_TONE[status.tone] ?? APPEARANCE_BY_TONE.warning;
  return (
    <>
      <VStack align="center" gap="sm">
        <CoinIllustration symbol={symbol} size={100} />
        <Text role="heading" variant="heading">
          {status.label}
        </Text>
        <FittedText text={content.amount} variant="display" align="center" />
        <Text color="textMuted">{content.time}</Text>
      </VStack>
      <Banner tone={tone} message={status.explanation} />
      <DetailList>
        {content.fields.map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
      </DetailList>
    </>
  );
}

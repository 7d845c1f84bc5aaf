import { pagedLists } from "@canji/api-client";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { TextButton } from "@/components/TextButton";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/routes";

import { RequestRow } from "./RequestRow";

export function PaymentRequestsScreen({
  navigation,
}: ScreenProps<"PaymentRequests">) {
  const isOnline = useIsOnline();
  const query = pagedLists.paymentRequests.useInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  return (
    <Screen
      title="Requests"
      scrolls={false}
      headerAction={
        <TextButton
          label="Blocked"
          onPress={() => navigation.navigate("BlockedRequesters")}
        />
      }
      footer={
        <Button
          label="Request money"
          disabled={!isOnline}
          onPress={() => navigation.navigate("Transfer", { mode: "request" })}
        />
      }
    >
      <PagedList
        query={query}
        subject="your requests"
        renderItem={(request) => (
          <RequestRow
            request={request}
            onPress={() =>
              navigation.navigate("PaymentRequest", { requestId: request.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            symbol="pending"
            title="No requests yet"
            message="Ask someone on Canji for money, or share a link. What people ask of you shows here too."
          />
        }
      />
    </Screen>
  );
}

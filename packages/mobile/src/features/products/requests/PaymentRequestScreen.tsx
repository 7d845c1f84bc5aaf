import { hasErrorCode, type PaymentRequestResponse } from "@canji/api-client";
import { useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ResultSkeleton } from "@/components/Skeleton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ScreenProps } from "@/routes";

import { IncomingRequestActions } from "./IncomingRequestActions";
import { IncomingRequestDetails } from "./IncomingRequestDetails";
import { OwnRequest } from "./OwnRequest";
import {
  RequestDecisionSheets,
  type RequestDecision,
} from "./RequestDecisionSheets";
import { usePaymentRequest } from "./usePaymentRequest";

export function PaymentRequestScreen({
  route,
  navigation,
}: ScreenProps<"PaymentRequest">) {
  const query = usePaymentRequest(route.params.requestId);
  const request = query.currentData;

  if (request) {
    const RequestView = request.isOwn ? OwnRequest : IncomingRequest;
    return <RequestView key={request.id} request={request} />;
  }
  return (
    <Screen kind="close" title="Request">
      {hasErrorCode(query.error, "not_found", "validation_failed") ? (
        <EmptyState
          symbol="search"
          title="We couldn’t find that request"
          message="Check that you have the whole link, or ask the sender for it again."
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryView
          query={query}
          subject="this request"
          skeleton={<ResultSkeleton />}
        />
      )}
    </Screen>
  );
}

function IncomingRequest({ request }: { request: PaymentRequestResponse }) {
  const navigation = useAppNavigation();
  const [decision, setDecision] = useState<RequestDecision>();

  return (
    <Screen
      kind="close"
      title="Request"
      footer={
        <IncomingRequestActions
          request={request}
          onDecide={setDecision}
          onDeclined={() => navigation.goBack()}
        />
      }
    >
      <IncomingRequestDetails request={request} />
      <RequestDecisionSheets
        request={request}
        decision={decision}
        onClose={() => setDecision(undefined)}
        onBlocked={() => navigation.goBack()}
      />
    </Screen>
  );
}

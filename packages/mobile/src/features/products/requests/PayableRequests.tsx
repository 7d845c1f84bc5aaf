import { useListPayableRequestsQuery } from "@canji/api-client";
import { memo, useState } from "react";

import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { ResultSkeleton } from "@/components/Skeleton";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { IncomingRequestActions } from "./IncomingRequestActions";
import { IncomingRequestDetails } from "./IncomingRequestDetails";
import {
  RequestDecisionSheets,
  type RequestDecision,
} from "./RequestDecisionSheets";
import { RequestRow } from "./RequestRow";
import { usePaymentRequest } from "./usePaymentRequest";

const MAX_ROW_COUNT = 2;

/** Home's section of the requests that wait for the user. Each opens in a sheet. */
export const PayableRequests = memo(function PayableRequests() {
  const navigation = useAppNavigation();
  const requests = useListPayableRequestsQuery().data?.items ?? [];
  // The id outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [requestId, setRequestId] = useState<string>();
  const [isOpen, setIsOpen] = useState(false);
  // Home outlives a payment, but a payment sheet is used once, so each opening mounts a new one.
  const [openingCount, setOpeningCount] = useState(0);

  return (
    <>
      {requests.length > 0 && (
        <Section
          title="Requests"
          action={{
            label:
              requests.length > MAX_ROW_COUNT
                ? `See all ${requests.length}`
                : "See all",
            accessibilityLabel: "See all requests",
            onPress: () => navigation.navigate("PaymentRequests"),
          }}
        >
          {requests.slice(0, MAX_ROW_COUNT).map((request) => (
            <RequestRow
              key={request.id}
              request={request}
              onPress={() => {
                setRequestId(request.id);
                setOpeningCount(openingCount + 1);
                setIsOpen(true);
              }}
            />
          ))}
        </Section>
      )}
      {requestId !== undefined && (
        <IncomingRequestSheet
          key={openingCount}
          requestId={requestId}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});

function IncomingRequestSheet({
  requestId,
  isOpen,
  onClose,
}: Pick<SheetProps, "isOpen" | "onClose"> & { requestId: string }) {
  const query = usePaymentRequest(requestId, isOpen);
  const [decision, setDecision] = useState<RequestDecision>();

  return (
    <>
      <Sheet title="Request" isTitleHidden isOpen={isOpen} onClose={onClose}>
        <QueryView
          query={query}
          subject="this request"
          isInline
          skeleton={<ResultSkeleton />}
        >
          {(request) => (
            <>
              <IncomingRequestDetails request={request} />
              <IncomingRequestActions
                request={request}
                onDecide={setDecision}
                onDeclined={onClose}
              />
            </>
          )}
        </QueryView>
      </Sheet>
      {query.data && (
        <RequestDecisionSheets
          request={query.data}
          decision={decision}
          onClose={() => setDecision(undefined)}
          onBlocked={onClose}
        />
      )}
    </>
  );
}

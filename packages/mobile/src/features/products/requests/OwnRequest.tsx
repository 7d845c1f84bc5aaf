import {
  useCancelPaymentRequestMutation,
  type PaymentRequestResponse,
} from "@canji/api-client";
import { useState } from "react";

import { AmountText } from "@/components/AmountText";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { DetailList, DetailRow } from "@/components/DetailList";
import { QrCard } from "@/components/QrCard";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { useSubmission } from "@/hooks/useSubmission";
import { formatDateTime } from "@/utils/formatDate";
import { formatContactPhone } from "@/utils/phone";

import {
  describeOwnRequest,
  formatRequestedAmount,
  getPartyName,
  getStatusTag,
} from "./describeRequest";
import { LinkActions } from "./LinkActions";
import { RequestHeader } from "./RequestHeader";
import { ViewPaymentButton } from "./ViewPaymentButton";

type RequestProps = { request: PaymentRequestResponse };

/** The screen of a request that the user made. */
export function OwnRequest({ request }: RequestProps) {
  const { status, counterparty, transactionId } = request;
  const url = status === "open" ? request.url : null;
  const canCancel = status === "open" || status === "paused";
  const explanation = describeOwnRequest(request);

  return (
    <Screen
      kind="close"
      title="Your request"
      footer={
        url ? (
          <LinkActions
            url={url}
            message={`Please pay me ${formatRequestedAmount(request)} with Canji`}
          />
        ) : (
          transactionId && <ViewPaymentButton transactionId={transactionId} />
        )
      }
    >
      <OfflineBanner message="We’ll update this status when you reconnect." />
      {url ? (
        <LinkCard request={request} url={url} />
      ) : (
        <RequestHeader request={request} heading={getHeading(request)} />
      )}
      {explanation !== undefined && (
        <Banner tone="info" message={explanation} />
      )}
      <DetailList>
        <DetailRow
          label="Status"
          value={<StatusTag {...getStatusTag(status)} />}
        />
        {counterparty?.phone && (
          <DetailRow
            label="Phone"
            value={formatContactPhone(counterparty.phone)}
          />
        )}
        <DetailRow
          label={canCancel ? "Expires" : "Asked on"}
          value={formatDateTime(
            canCancel ? request.expiresAt : request.createdAt,
          )}
        />
      </DetailList>
      {canCancel && <CancelRequestButton request={request} />}
    </Screen>
  );
}

function getHeading(request: PaymentRequestResponse): string {
  const name = getPartyName(request);
  if (name === undefined) {
    return "Your link for";
  }
  return request.status === "paid"
    ? `${name} paid you`
    : `You asked ${name} for`;
}

function LinkCard({ request, url }: RequestProps & { url: string }) {
  return (
    <QrCard label="Request QR code" value={url}>
      <VStack>
        <AmountText
          amount={request.amount}
          code={request.assetCode}
          variant="amount"
          color="white"
          align="center"
          isAlwaysVisible
        />
        <Text variant="caption" color="onHeaderMuted" align="center">
          {request.note ?? "Scan to pay"}
        </Text>
      </VStack>
    </QrCard>
  );
}

function CancelRequestButton({ request }: RequestProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [cancelRequest] = useCancelPaymentRequestMutation();
  const cancellation = useSubmission(async () => {
    await cancelRequest({ requestId: request.id }).unwrap();
    setIsOpen(false);
  });

  return (
    <>
      <Button
        label="Cancel request"
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmActionSheet
        title="Cancel this request?"
        message="Nobody will be able to pay it."
        confirmLabel="Yes, cancel it"
        dismissLabel="Keep it"
        isOpen={isOpen}
        isLoading={cancellation.isSubmitting}
        error={cancellation.error}
        onConfirm={cancellation.submitAction}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

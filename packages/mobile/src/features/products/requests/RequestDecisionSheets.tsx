import {
  useBlockRequesterMutation,
  type PaymentRequestResponse,
} from "@canji/api-client";

import { AssetIcon } from "@/components/AssetIcon";
import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { DetailRow } from "@/components/DetailList";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import {
  NoFeeRow,
  PaymentSummary,
} from "@/features/money/payments/PaymentSummary";
import { useSubmission } from "@/hooks/useSubmission";
import { useToast } from "@/hooks/useToast";
import { formatAmount } from "@/utils/formatAmount";

import { describeClosedRequest, getPartyName } from "./describeRequest";

export type RequestDecision = "pay" | "block";

type RequestDecisionSheetsProps = {
  request: PaymentRequestResponse;
  decision: RequestDecision | undefined;
  onClose: () => void;
  onBlocked: () => void;
};

/** Confirms the two decisions on an incoming request that need a second step. */
export function RequestDecisionSheets({
  request,
  decision,
  onClose,
  onBlocked,
}: RequestDecisionSheetsProps) {
  const { id, amount, assetCode } = request;
  const name = getPartyName(request);
  const showToast = useToast();
  const [blockRequester] = useBlockRequesterMutation();
  const block = useSubmission(async () => {
    await blockRequester({ requestId: id }).unwrap();
    showToast(`${name} is blocked`);
    onClose();
    onBlocked();
  });

  return (
    <>
      <ConfirmPaymentSheet
        title="Confirm payment"
        isOpen={decision === "pay"}
        payment={{
          path: `/v1/payment-requests/${id}/pay`,
          body: {},
          resourceType: "transaction",
          description: `${formatAmount(amount, assetCode)} to ${name}`,
        }}
        requirements={{
          assetCodes: [assetCode],
          unavailableMessage: describeClosedRequest(request),
        }}
        onClose={onClose}
      >
        <PaymentSummary
          leading={<AssetIcon code={assetCode} />}
          amount={amount}
          code={assetCode}
        >
          <DetailRow label="To" value={name} />
          <NoFeeRow />
        </PaymentSummary>
      </ConfirmPaymentSheet>
      <ConfirmActionSheet
        title="Block their requests?"
        message={`We’ll decline what ${name} has asked for, and they won’t be able to ask again. You can unblock them under Requests.`}
        confirmLabel="Block requests"
        isOpen={decision === "block"}
        isLoading={block.isSubmitting}
        error={block.error}
        onConfirm={block.submitAction}
        onClose={onClose}
      />
    </>
  );
}

import {
  useDeclinePaymentRequestMutation,
  type PaymentRequestResponse,
} from "@canji/api-client";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { HStack, VStack } from "@/components/Stack";
import { AmountErrorBanner } from "@/features/money/amounts/AmountErrorBanner";
import { useDailyLimit } from "@/features/money/amounts/useDailyLimit";
import { validateAmount } from "@/features/money/amounts/validateAmount";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePortfolio } from "@/hooks/usePortfolio";
import { useSubmission } from "@/hooks/useSubmission";
import { useToast } from "@/hooks/useToast";

import { formatRequestedAmount } from "./describeRequest";
import type { RequestDecision } from "./RequestDecisionSheets";
import { ViewPaymentButton } from "./ViewPaymentButton";

type IncomingRequestActionsProps = {
  request: PaymentRequestResponse;
  /** Asks the owner to open `RequestDecisionSheets`. */
  onDecide: (decision: RequestDecision) => void;
  onDeclined: () => void;
};

export function IncomingRequestActions({
  request,
  onDecide,
  onDeclined,
}: IncomingRequestActionsProps) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [declineRequest] = useDeclinePaymentRequestMutation();
  const decline = useSubmission(async () => {
    await declineRequest({ requestId: request.id }).unwrap();
    showToast("Request declined");
    onDeclined();
  });
  const isOpen = request.status === "open";
  // A requester can cancel and repeat a request, so a closed one still offers Block.
  const canBlock = request.url === null && request.transactionId === null;

  return (
    <VStack gap="sm">
      {isOpen && (
        <>
          <ErrorBanner error={decline.error} />
          <PayButton request={request} onPress={() => onDecide("pay")} />
        </>
      )}
      <ViewPaymentButton transactionId={request.transactionId} />
      {canBlock && (
        <HStack gap="sm" align="stretch">
          {isOpen && (
            <Button
              label="Decline"
              variant="secondary"
              fillsRow
              disabled={!isOnline}
              isLoading={decline.isSubmitting}
              onPress={decline.submitAction}
            />
          )}
          <Button
            label="Block"
            variant="secondary"
            fillsRow
            disabled={!isOnline}
            onPress={() => onDecide("block")}
          />
        </HStack>
      )}
    </VStack>
  );
}

/** Shows why the payment would fail before the PIN is asked for. */
function PayButton({
  request,
  onPress,
}: {
  request: PaymentRequestResponse;
  onPress: () => void;
}) {
  const { assetCode } = request;
  const blocker = usePaymentBlocker({ assetCodes: [assetCode] });
  const dailyLimit = useDailyLimit(assetCode).data;
  const source = usePortfolio().data?.balances.find(
    (balance) => balance.assetCode === assetCode,
  );
  const amountError = validateAmount(request, { source, dailyLimit });

  return (
    <>
      <PaymentBlockerBanner blocker={blocker} />
      {!blocker && amountError && <AmountErrorBanner error={amountError} />}
      <Button
        label={`Pay ${formatRequestedAmount(request)}`}
        disabled={blocker !== undefined || amountError !== undefined}
        onPress={onPress}
      />
    </>
  );
}

import {
  hasErrorCode,
  PAYMENT_TAGS,
  paymentApi,
  useGetPaymentQuery,
  type ApiError,
  type PaymentResponse,
} from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useEffectEvent, useState } from "react";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { DetailList, DetailRow } from "@/components/DetailList";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/routes";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { paymentAccepted, paymentDiscarded } from "@/store/paymentSlice";
import { describeError } from "@/utils/describeError";

import { ConfirmPaymentSheet } from "./ConfirmPaymentSheet";
import { isInconclusiveError } from "./sendPayment";
import { usePaymentNavigation } from "./usePaymentNavigation";

const LOOKUP_INTERVAL_MS = 3_000;

export function CheckingPaymentScreen({
  navigation,
}: ScreenProps<"CheckingPayment">) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { openOutcome } = usePaymentNavigation();
  // Kept in state, because the store drops the payment as soon as it is resolved.
  const [payment] = useState(
    useAppSelector((state) => state.payment.unresolvedPayment),
  );
  const [openSheet, setOpenSheet] = useState<"retry" | "discard" | null>(null);
  const [failure, setFailure] = useState<ApiError>();
  const lookup = useGetPaymentQuery(
    payment && !failure
      ? { idempotencyKey: payment.idempotencyKey }
      : skipToken,
    {
      pollingInterval: LOOKUP_INTERVAL_MS,
      skipPollingIfUnfocused: true,
    },
  );

  const finishPayment = useEffectEvent((outcome: PaymentResponse) => {
    dispatch(paymentAccepted());
    dispatch(paymentApi.util.invalidateTags([...PAYMENT_TAGS]));
    openOutcome(outcome);
  });
  useEffect(() => lookup.data && finishPayment(lookup.data), [lookup.data]);

  const homeButton = (
    <Button
      label="Back to Home"
      variant="secondary"
      onPress={() => navigation.popToTop()}
    />
  );
  if (!payment || failure) {
    return (
      <Screen hasHeader={false} footer={homeButton}>
        <EmptyState
          symbol="failure"
          title="This payment didn’t go through"
          message={describeError(failure)}
        />
      </Screen>
    );
  }

  const canRetry = isOnline && hasErrorCode(lookup.error, "not_found");
  const summary = (
    <DetailList>
      <DetailRow label="Payment" value={payment.description} />
    </DetailList>
  );
  const retryButtons = (
    <>
      <Button label="Send it again" onPress={() => setOpenSheet("retry")} />
      <Button
        label="Don’t send it"
        variant="secondary"
        onPress={() => setOpenSheet("discard")}
      />
    </>
  );

  return (
    <Screen hasHeader={false} footer={canRetry ? retryButtons : homeButton}>
      <EmptyState
        symbol="pending"
        title="Checking your payment"
        message="The connection dropped before we got an answer."
      >
        <VStack gap="md">
          {summary}
          <OfflineBanner message="We’ll check as soon as you reconnect." />
          {canRetry && (
            <Banner
              tone="info"
              message="It hasn’t reached us yet. Sending it again is safe: you can’t be charged twice."
            />
          )}
        </VStack>
      </EmptyState>
      <ConfirmPaymentSheet
        isOpen={openSheet === "retry"}
        title="Send it again"
        payment={payment}
        onError={(error) =>
          setFailure(isInconclusiveError(error) ? undefined : error)
        }
        onClose={() => setOpenSheet(null)}
      >
        {summary}
      </ConfirmPaymentSheet>
      <ConfirmActionSheet
        isOpen={openSheet === "discard"}
        title="Stop checking?"
        message="If the payment still reaches us, it will go through and show in Activity. Look there before you pay again."
        confirmLabel="Stop checking"
        onConfirm={() => {
          dispatch(paymentDiscarded());
          navigation.popToTop();
        }}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

import type { ApiError } from "@canji/api-client";
import { useIsFocused } from "@react-navigation/native";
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
import {
  paymentAccepted,
  paymentDiscarded,
  selectSentPayment,
} from "@/store/paymentSlice";
import { describeError } from "@/utils/describeError";

import { ConfirmPaymentSheet } from "./ConfirmPaymentSheet";
import { isInconclusiveError } from "./sendPayment";
import { usePaymentLookup } from "./usePaymentLookup";
import { usePaymentNavigation } from "./usePaymentNavigation";

export function CheckingPaymentScreen({
  navigation,
}: ScreenProps<"CheckingPayment">) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { openOutcome, openDetails } = usePaymentNavigation();
  const sentPayment = useAppSelector(selectSentPayment);
  // The screen keeps a copy, because the store drops the payment as soon as it is resolved.
  const [payment] = useState(sentPayment);
  const [isAboveForm] = useState(() => navigation.getState().routes.length > 2);
  const [openSheet, setOpenSheet] = useState<"retry" | "discard" | null>(null);
  const [retryError, setRetryError] = useState<ApiError>();
  const { isNotFound } = usePaymentLookup(sentPayment);

  const openFoundPayment = useEffectEvent(() => {
    if (!sentPayment?.outcome) {
      return;
    }
    dispatch(paymentAccepted(sentPayment));
    if (isAboveForm) {
      navigation.goBack();
      openDetails(sentPayment.outcome);
    } else {
      openOutcome(sentPayment.outcome);
    }
  });
  const canOpenOutcome = useIsFocused() && sentPayment?.outcome !== undefined;
  useEffect(() => {
    if (canOpenOutcome) {
      openFoundPayment();
    }
  }, [canOpenOutcome]);

  function discardPayment() {
    if (sentPayment) {
      dispatch(paymentDiscarded(sentPayment));
    }
    navigation.goBack();
  }

  const backLabel = isAboveForm ? "Back" : "Back to Home";
  const summary = payment && (
    <DetailList>
      <DetailRow label="Payment" value={payment.description} />
    </DetailList>
  );
  if (!payment || retryError || sentPayment?.isQuoteExpired) {
    return (
      <Screen
        hasHeader={false}
        footer={
          <Button
            label={backLabel}
            variant="secondary"
            onPress={discardPayment}
          />
        }
      >
        <EmptyState
          symbol="failure"
          title="This payment didn’t go through"
          message={describeError(
            retryError ?? { code: "quote_expired", details: {} },
          )}
        >
          {summary}
        </EmptyState>
      </Screen>
    );
  }

  const canRetry = isOnline && isNotFound;
  const backButton = (
    <Button
      label={backLabel}
      variant="secondary"
      onPress={() => navigation.goBack()}
    />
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
    <Screen hasHeader={false} footer={canRetry ? retryButtons : backButton}>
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
        requirements={{ allowsFrozen: payment.path === "/v1/loan-repayments" }}
        onError={(error) =>
          setRetryError(isInconclusiveError(error) ? undefined : error)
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
        onConfirm={discardPayment}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

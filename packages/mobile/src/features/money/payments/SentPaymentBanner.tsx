import { Banner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
  paymentAccepted,
  paymentDiscarded,
  selectSentPayment,
} from "@/store/paymentSlice";

import { usePaymentNavigation } from "./usePaymentNavigation";

/** Says what is known of a payment whose reply was lost, or renders nothing if there is none. */
export function SentPaymentBanner() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { openDetails } = usePaymentNavigation();
  const payment = useAppSelector(selectSentPayment);

  if (!payment) {
    return null;
  }
  const { outcome, isQuoteExpired } = payment;
  if (outcome) {
    return (
      <Banner
        tone="success"
        message="Your last payment did reach us, so don’t send it again."
        action={{
          label: "See that payment",
          onPress: () => {
            dispatch(paymentAccepted(payment));
            openDetails(outcome);
          },
        }}
      />
    );
  }
  if (isQuoteExpired) {
    return (
      <Banner
        tone="warning"
        message="Your last payment didn’t reach us before its quote expired. Nothing left your wallet."
        action={{
          label: "Got it",
          onPress: () => dispatch(paymentDiscarded(payment)),
        }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="clock"
      message="We don’t know yet whether your last payment went through."
      action={{
        label: "Check it now",
        onPress: () => navigation.navigate("CheckingPayment"),
      }}
    />
  );
}

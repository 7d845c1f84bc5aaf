import { PAYMENT_TAGS, paymentApi } from "@canji/api-client";
import { useEffect, useEffectEvent } from "react";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { isUnresolved, selectSentPayment } from "@/store/paymentSlice";

import { usePaymentLookup } from "./usePaymentLookup";

/**
 * Looks for a payment whose reply was lost, whichever screen is open. It navigates only at launch,
 * so a late outcome never replaces a form. `SentPaymentBanner` reports that outcome instead.
 */
export function usePaymentRecovery(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const payment = useAppSelector((state) =>
    state.connection.isPaymentInFlight ? undefined : selectSentPayment(state),
  );
  const isFound = payment?.outcome !== undefined;
  usePaymentLookup(isFound ? undefined : payment);

  const resumePayment = useEffectEvent(() => {
    if (isUnresolved(payment)) {
      navigation.navigate("CheckingPayment");
    }
  });
  useEffect(() => resumePayment(), []);

  useEffect(() => {
    if (isFound) {
      dispatch(paymentApi.util.invalidateTags([...PAYMENT_TAGS]));
    }
  }, [dispatch, isFound]);
}

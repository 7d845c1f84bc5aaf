import { useEffect, useEffectEvent } from "react";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAppSelector } from "@/store/hooks";
import { selectHasUnresolvedPayment } from "@/store/paymentSlice";

/** Opens "Checking your payment" at launch if the app closed while a payment was in flight. */
export function useResumeUnresolvedPayment(): void {
  const navigation = useAppNavigation();
  const hasUnresolvedPayment = useAppSelector(selectHasUnresolvedPayment);

  const resumePayment = useEffectEvent(() => {
    if (hasUnresolvedPayment) {
      navigation.navigate("CheckingPayment");
    }
  });
  useEffect(() => resumePayment(), []);
}

import { hasErrorCode, toApiError } from "@canji/api-client";

import { ErrorBanner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** An `ErrorBanner` with the action that resolves the error, if there is one. */
export function PaymentErrorBanner({ error }: { error: unknown }) {
  const navigation = useAppNavigation();

  function getAction() {
    if (hasErrorCode(error, "insufficient_funds")) {
      const assetCode = toApiError(error).details.assetCode ?? undefined;
      return {
        label: "Fund wallet",
        onPress: () => navigation.navigate("Fund", { assetCode }),
      };
    }
    if (hasErrorCode(error, "daily_limit_exceeded")) {
      return {
        label: "See my limits",
        onPress: () => navigation.navigate("Identity", { isForPayment: true }),
      };
    }
    if (hasErrorCode(error, "account_frozen")) {
      return {
        label: "Contact support",
        onPress: () => navigation.navigate("NewTicket"),
      };
    }
  }

  return <ErrorBanner error={error} action={getAction()} />;
}

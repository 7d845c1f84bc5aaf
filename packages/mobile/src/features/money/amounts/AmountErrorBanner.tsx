import { Banner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import type { AmountError } from "./validateAmount";

/** Shows an error of `validateAmount`, with the action that resolves it if there is one. */
export function AmountErrorBanner({ error }: { error: AmountError }) {
  const navigation = useAppNavigation();

  function getAction() {
    if (error.code === "insufficient_funds") {
      return {
        label: "Fund wallet",
        onPress: () =>
          navigation.navigate("Fund", { assetCode: error.assetCode }),
      };
    }
    if (error.code === "daily_limit_exceeded" && error.hasHigherTier) {
      return {
        label: "Raise my limit",
        onPress: () => navigation.navigate("Identity", { isForPayment: true }),
      };
    }
  }

  return <Banner tone="danger" message={error.message} action={getAction()} />;
}

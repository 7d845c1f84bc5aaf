import { Keypad } from "@/components/Keypad";
import { Screen } from "@/components/Screen";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";

import { OrderFields, useOrderEntry } from "./OrderFields";
import { ReviewOrderButton } from "./ReviewOrderButton";
import { getTriggerCurrency } from "./triggerPrice";
import { useCurrentPrice } from "./useCurrentPrice";
import { useOrderPreview } from "./useOrderPreview";

export function EditOrderScreen({ route }: ScreenProps<"EditOrder">) {
  const { order } = route.params;
  const { type, assetCode, fromAmount, fromAsset } = order;
  const isCompact = useIsCompactHeight();
  const { baseCurrency } = useProfile();
  // After a change of base currency, the app may have no price in the order's own.
  const hasPrice = useCurrentPrice(order) !== null;
  const entry = useOrderEntry(
    hasPrice
      ? order
      : {
          type,
          assetCode,
          currency: getTriggerCurrency(baseCurrency, assetCode),
        },
  );
  const query = useOrderPreview(
    entry.price.isValid ? entry.trigger : undefined,
    fromAmount,
  );
  const blocker = usePaymentBlocker({ assetCodes: [assetCode] });

  return (
    <Screen
      title="Edit order"
      gap={isCompact ? "sm" : "lg"}
      footer={
        <>
          <Keypad onKeyPress={entry.price.pressKey} />
          <ReviewOrderButton
            trigger={entry.trigger}
            fromAmount={fromAmount}
            query={query}
            disabled={blocker !== undefined}
            editedOrderId={order.id}
          />
        </>
      }
    >
      <PaymentBlockerBanner blocker={blocker} />
      <OrderFields
        entry={entry}
        cost={{ amount: fromAmount, code: fromAsset }}
      />
    </Screen>
  );
}

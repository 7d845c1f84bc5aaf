import { ReviewOrderButton } from "@/features/products/automation/ReviewOrderButton";
import { ReviewRepeatButton } from "@/features/products/automation/ReviewRepeatButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { Timing } from "@/routes/automation";

import type { Trade } from "./useTrade";

type TimedTradeButtonProps = {
  trade: Trade;
  timing: Timing;
  disabled: boolean;
};

/** The Review button of a trade that is not made now. */
export function TimedTradeButton({
  trade: { form, entry, orderQuery },
  timing,
  disabled,
}: TimedTradeButtonProps) {
  const navigation = useAppNavigation();

  return timing.kind === "order" ? (
    <ReviewOrderButton
      trigger={timing.trigger}
      fromAmount={entry.amount}
      query={orderQuery}
      disabled={disabled}
      onTradeNow={() => navigation.setParams({ timing: undefined })}
    />
  ) : (
    <ReviewRepeatButton
      recurrence={timing.recurrence}
      payment={
        entry.hasAmount && !disabled
          ? { kind: "buy", assetCode: form.assets.to, amountNgn: entry.amount }
          : undefined
      }
    />
  );
}

import { WhenRow } from "@/features/products/automation/WhenRow";

import type { Trade } from "./useTrade";

/** Shows nothing for a swap without Naira, which can be made only now. */
export function TradeWhenRow({
  trade: { form, nairaTrade, timing, amounts, enterAmount },
}: {
  trade: Trade;
}) {
  return (
    nairaTrade && (
      <WhenRow
        returnRoute="Trade"
        timing={timing}
        trade={nairaTrade}
        cost={{ amount: amounts.from, code: form.assets.from }}
        // An order and a repeat fix what is paid, not what is received.
        onOpen={() =>
          form.typedSide === "to" && enterAmount("from", amounts.from)
        }
      />
    )
  );
}

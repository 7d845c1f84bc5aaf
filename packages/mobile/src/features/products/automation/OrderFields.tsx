import {
  useGetPriceHistoryQuery,
  type AssetCode,
  type TriggerRequest,
} from "@canji/api-client";
import { useState } from "react";

import { DetailList, DetailRow } from "@/components/DetailList";
import { OptionSheet } from "@/components/OptionSheet";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import type { NairaTrade, OrderTrigger } from "@/routes/automation";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatCompactAmount } from "@/utils/formatAmount";
import { formatCount } from "@/utils/formatText";

import { PriceField } from "./PriceField";
import { formatMarketPrice, isFalling } from "./triggerPrice";
import { usePriceEntry } from "./usePriceEntry";

type Duration = OrderTrigger["durationDays"];

const DURATIONS: Duration[] = [1, 7, 30, 90];
export const DEFAULT_DURATION: Duration = 30;
const HISTORY = { period: "30d", label: "30 days" } as const;

type OrderEntry = ReturnType<typeof useOrderEntry>;

/** The state of `OrderFields`. */
export function useOrderEntry({
  type,
  assetCode,
  currency,
  triggerPrice,
  durationDays: initialDuration = DEFAULT_DURATION,
}: NairaTrade & Pick<OrderTrigger, "currency"> & Partial<OrderTrigger>) {
  const price = usePriceEntry({
    assetCode,
    currency,
    allowsRise: type === "sell",
    initialPrice: triggerPrice,
  });
  const [durationDays, setDurationDays] = useState(initialDuration);
  const trigger: OrderTrigger = { ...price.trigger, type, durationDays };
  return { price, trigger, setDurationDays };
}

type OrderFieldsProps = {
  entry: OrderEntry;
  cost: { amount: string; code: AssetCode };
};

export function OrderFields({ entry, cost }: OrderFieldsProps) {
  const [isPickingDuration, setIsPickingDuration] = useState(false);
  const duration = formatCount(entry.trigger.durationDays, "day");
  const amount = isPositive(cost.amount)
    ? formatCompactAmount(cost.amount, cost.code)
    : "the amount";

  return (
    <>
      <PriceField entry={entry.price} />
      <DetailList>
        <DetailRow
          label="Keep the order open"
          value={
            <TextButton
              label={duration}
              accessibilityLabel={`Keep the order open: ${duration}`}
              onPress={() => setIsPickingDuration(true)}
            />
          }
        />
        <PriceExtremeRow trigger={entry.trigger} />
      </DetailList>
      <Text variant="caption" color="textMuted">
        {`We set ${amount} aside and check the price every minute. Cancel any time to get it back.`}
      </Text>
      <OptionSheet
        title="Keep the order open"
        isOpen={isPickingDuration}
        options={DURATIONS.map((value) => ({
          value,
          title: formatCount(value, "day"),
        }))}
        value={entry.trigger.durationDays}
        onSelect={entry.setDurationDays}
        onClose={() => setIsPickingDuration(false)}
      />
    </>
  );
}

/** How far the price has recently gone in the trigger's direction. */
export function PriceExtremeRow({ trigger }: { trigger: TriggerRequest }) {
  const { assetCode, currency, condition } = trigger;
  const history = useGetPriceHistoryQuery({
    assetCode,
    period: HISTORY.period,
  }).currentData;
  const prices =
    history?.baseCurrency === currency
      ? history.points.map((point) => point.price)
      : [];
  const price = prices
    .sort((left, right) => Decimal(left).cmp(right))
    .at(isFalling(condition) ? 0 : -1);

  return price ? (
    <DetailRow
      label={`${isFalling(condition) ? "Lowest" : "Highest"} in ${HISTORY.label}`}
      value={formatMarketPrice(price, currency)}
    />
  ) : null;
}

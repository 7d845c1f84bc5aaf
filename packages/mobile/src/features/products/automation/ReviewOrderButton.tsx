import { hasErrorCode, type OrderPreview } from "@canji/api-client";
import { useState } from "react";

import { AssetIcon } from "@/components/AssetIcon";
import { Banner, ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { AmountRow, DetailRow } from "@/components/DetailList";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import { useFeeFormatter } from "@/hooks/useFeeFormatter";
import type { OrderTrigger } from "@/routes/automation";
import { getAssetName } from "@/utils/currencies";
import { formatAmount, formatPercent } from "@/utils/formatAmount";
import { formatCount } from "@/utils/formatText";

import { getOrderVerb } from "./describeInstruction";
import { getAssetPair, getProceedsLabel, isStopOrder } from "./nairaTrade";
import { OpenLimitBanner } from "./OpenLimitBanner";
import {
  ApprovalNote,
  getTriggerLabel,
  TERMS_ICON_SIZE,
  TermsCard,
} from "./TermsCard";
import { formatPrice } from "./triggerPrice";
import type { OrderPreviewQuery } from "./useOrderPreview";
import { useOverview } from "./useOverview";

type OrderProps = { trigger: OrderTrigger; fromAmount: string };

type ReviewOrderButtonProps = OrderProps & {
  query: OrderPreviewQuery;
  disabled: boolean;
  editedOrderId?: string;
  /** Offered if the price has already met the trigger. */
  onTradeNow?: () => void;
};

/** The Review button of an order, with the server's objection above it and its own sheet. */
export function ReviewOrderButton({
  query: { preview, error, refetch },
  disabled,
  editedOrderId,
  onTradeNow,
  ...order
}: ReviewOrderButtonProps) {
  const { trigger, fromAmount } = order;
  const overview = useOverview().data;
  const [isOpen, setIsOpen] = useState(false);
  const price = formatPrice(trigger.triggerPrice, trigger.currency);

  function renderErrorBanner() {
    if (
      !editedOrderId &&
      overview &&
      overview.orders.length >= overview.rules.maxOpenCount
    ) {
      return (
        <OpenLimitBanner
          maxOpenCount={overview.rules.maxOpenCount}
          noun="orders"
        />
      );
    }
    if (hasErrorCode(error, "order_already_triggered")) {
      return (
        <Banner
          tone="warning"
          message={`${getAssetName(trigger.assetCode)} has already reached ${price}.`}
          action={
            onTradeNow && {
              label: `${getOrderVerb(trigger)} now instead`,
              onPress: onTradeNow,
            }
          }
        />
      );
    }
    const canRetry = hasErrorCode(error, "server_error", "unreachable");
    return (
      error && (
        <ErrorBanner error={error} onRetry={canRetry ? refetch : undefined} />
      )
    );
  }

  const errorBanner = renderErrorBanner();
  return (
    <>
      {!disabled && !isOpen && errorBanner}
      <Button
        label="Review order"
        disabled={disabled || !preview || Boolean(errorBanner)}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmPaymentSheet
        title={editedOrderId ? "Confirm changes" : "Confirm order"}
        isOpen={isOpen}
        requirements={{ assetCodes: [trigger.assetCode] }}
        interruption={
          errorBanner && {
            title: "This order can’t be placed",
            content: errorBanner,
          }
        }
        payment={{
          path: editedOrderId
            ? `/v1/orders/${editedOrderId}/edit`
            : "/v1/orders",
          body: { ...trigger, fromAmount },
          resourceType: "instruction",
          description: `Order of ${formatAmount(fromAmount, getAssetPair(trigger).from)} at ${price}`,
        }}
        onError={(submissionError) =>
          hasErrorCode(submissionError, "order_already_triggered") &&
          void refetch()
        }
        onClose={() => setIsOpen(false)}
      >
        {preview && <OrderSummary {...order} preview={preview} />}
      </ConfirmPaymentSheet>
    </>
  );
}

function OrderSummary({
  trigger,
  fromAmount,
  preview,
}: OrderProps & { preview: OrderPreview }) {
  const { from, to } = getAssetPair(trigger);
  const formatFee = useFeeFormatter();
  const caution = isStopOrder(trigger)
    ? "In a fast fall, it can sell for less than this."
    : "Cancel before then to get it all back.";

  return (
    <>
      <TermsCard
        leading={<AssetIcon code={from} size={TERMS_ICON_SIZE} />}
        label="Set aside"
        cost={{ amount: fromAmount, code: from, isAlwaysVisible: true }}
      >
        <DetailRow
          label={getTriggerLabel(trigger)}
          value={formatPrice(trigger.triggerPrice, trigger.currency)}
        />
        <AmountRow
          label={getProceedsLabel({ kind: "order", trigger })}
          amount={preview.toAmount}
          code={to}
          isAlwaysVisible
        />
        <DetailRow
          label={`Fee included (${formatPercent(preview.feePct)})`}
          value={formatFee({
            ...preview,
            fromAsset: from,
            toAsset: to,
            fromAmount,
          })}
        />
      </TermsCard>
      <ApprovalNote>{`Your PIN approves one trade within ${formatCount(trigger.durationDays, "day")}.\n${caution}`}</ApprovalNote>
    </>
  );
}

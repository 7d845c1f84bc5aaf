import {
  useCancelPriceAlertMutation,
  type PriceAlertResponse,
} from "@canji/api-client";
import { useState } from "react";

import { useMaskedText } from "@/components/AmountText";
import { AssetIcon } from "@/components/AssetIcon";
import { IconBadge } from "@/components/Badge";
import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { ListRow } from "@/components/ListRow";
import { getAssetName } from "@/utils/currencies";

import { formatPrice, isFalling } from "./triggerPrice";
import { useCurrentPrice } from "./useCurrentPrice";

type PriceAlertRowProps = {
  alert: PriceAlertResponse;
  /** False on the asset's own screen. */
  namesAsset?: boolean;
};

export function PriceAlertRow({
  alert,
  namesAsset = true,
}: PriceAlertRowProps) {
  const { id, assetCode, currency, condition, triggerPrice } = alert;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [cancelAlert, { isLoading, error }] = useCancelPriceAlertMutation();
  const currentPrice = useCurrentPrice(alert);
  const side = isFalling(condition) ? "Below" : "Above";
  const price = useMaskedText(formatPrice(triggerPrice, currency));
  const title = `${getAssetName(assetCode)} ${side.toLowerCase()} ${price}`;
  const rowProps = namesAsset
    ? {
        leading: <AssetIcon code={assetCode} />,
        title,
        subtitle: currentPrice
          ? `Now ${formatPrice(currentPrice, currency)}`
          : "Price alert",
      }
    : {
        leading: <IconBadge icon="bell" />,
        title: `${side} ${price}`,
        subtitle: "Price alert",
      };

  return (
    <>
      <ListRow {...rowProps} hasChevron onPress={() => setIsSheetOpen(true)} />
      <ConfirmActionSheet
        isOpen={isSheetOpen}
        title={title}
        message="We’ll tell you once, when the price gets there."
        confirmLabel="Remove alert"
        dismissLabel="Keep it"
        isLoading={isLoading}
        error={error}
        onConfirm={() => cancelAlert({ alertId: id })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

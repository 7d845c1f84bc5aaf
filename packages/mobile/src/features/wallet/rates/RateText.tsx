import type { RateResponse } from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import type { TextVariant } from "@/theme";
import { getAssetName } from "@/utils/currencies";
import { Decimal } from "@/utils/decimal";
import { groupDigits, truncatePrice } from "@/utils/formatAmount";

// One Naira is worth less than the smallest unit of most currencies.
const NAIRA_UNIT_COUNT = "1000";

export function getRateName({ assetCode }: RateResponse): string {
  const name = getAssetName(assetCode);
  return assetCode === "NGN"
    ? `${groupDigits(NAIRA_UNIT_COUNT)} ${name}`
    : name;
}

/** Returns `unitPrice` for the quantity that `getRateName` names. */
export function getListedPrice(
  { assetCode }: RateResponse,
  unitPrice: string,
): string {
  const unitCount = assetCode === "NGN" ? NAIRA_UNIT_COUNT : 1;
  return truncatePrice(Decimal(unitPrice).times(unitCount).toFixed());
}

type RateTextProps = {
  rate: RateResponse;
  unitPrice: string;
  isStale: boolean;
  variant?: TextVariant;
};

export function RateText({ rate, unitPrice, isStale, variant }: RateTextProps) {
  return (
    <AmountText
      amount={getListedPrice(rate, unitPrice)}
      code={rate.currency}
      precision="compact"
      variant={variant}
      color={isStale ? "textMuted" : "text"}
      isAlwaysVisible
    />
  );
}

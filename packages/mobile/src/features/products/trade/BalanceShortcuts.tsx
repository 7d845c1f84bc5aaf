import { AmountShortcuts } from "@/components/AmountShortcuts";
import { TextButton } from "@/components/TextButton";
import { Decimal, isPositive, truncateDecimal } from "@/utils/decimal";
import { formatInputText, LIST_DECIMALS } from "@/utils/formatAmount";

import type { Trade } from "./useTrade";

const PERCENTAGES = [25, 50, 75];

export function BalanceShortcuts({
  trade: { form, entry, enterAmount, balances },
}: {
  trade: Trade;
}) {
  const { assetCode, asset, available } = balances.from;
  const decimals = Math.min(asset.decimals, LIST_DECIMALS);
  const shortcuts = [
    ...PERCENTAGES.map((percent) => ({
      label: `${percent}%`,
      text: formatInputText(
        truncateDecimal(Decimal(available).times(percent).div(100), decimals),
        assetCode,
      ),
    })),
    { label: "Max", text: formatInputText(available, assetCode) },
  ];

  return (
    <AmountShortcuts
      shortcuts={shortcuts}
      text={
        form.typedSide === "from"
          ? formatInputText(entry.amount, assetCode)
          : ""
      }
      onChangeText={(text) => enterAmount("from", text)}
    />
  );
}

export function MaxButton({
  trade: { enterAmount, balances },
}: {
  trade: Trade;
}) {
  const { available } = balances.from;
  return (
    <TextButton
      label="Max"
      disabled={!isPositive(available)}
      onPress={() => enterAmount("from", available)}
    />
  );
}

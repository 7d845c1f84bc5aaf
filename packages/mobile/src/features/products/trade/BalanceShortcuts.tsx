import { AmountShortcuts } from "@/components/AmountShortcuts";
import { Decimal, truncateDecimal } from "@/utils/decimal";
import { formatInputText, LIST_DECIMALS } from "@/utils/formatAmount";

import type { Trade } from "./useTrade";

const PERCENTAGES = [25, 50, 75];

export function BalanceShortcuts({
  trade: { form, setForm, balances },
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
  const isTypingSource = form.typedSide === "from" && !form.isTypedInBase;

  return (
    <AmountShortcuts
      shortcuts={shortcuts}
      text={isTypingSource ? form.text : ""}
      onChangeText={(text) =>
        setForm({ ...form, typedSide: "from", isTypedInBase: false, text })
      }
    />
  );
}

import { Chip } from "@/components/Chip";
import { Row } from "@/components/Stack";
import { Decimal, isPositive, truncateDecimal } from "@/utils/decimal";
import { LIST_DECIMALS } from "@/utils/formatAmount";

import type { Trade } from "./useTrade";

const PERCENTAGES = [25, 50, 75];

export function BalanceShortcuts({
  trade: { form, setForm, balances },
}: {
  trade: Trade;
}) {
  const available = Decimal(balances.from.available);
  const decimals = Math.min(balances.from.asset.decimals, LIST_DECIMALS);
  const shortcuts = [
    ...PERCENTAGES.map((percent) => ({
      label: `${percent}%`,
      text: truncateDecimal(available.times(percent).div(100), decimals),
    })),
    { label: "Max", text: available.toFixed() },
  ];
  const isTypingSource = form.typedSide === "from" && !form.isTypedInBase;

  return (
    <Row gap="sm">
      {shortcuts.map(({ label, text }) => (
        <Chip
          key={label}
          label={label}
          fillsRow
          disabled={!isPositive(text)}
          isSelected={isTypingSource && isPositive(text) && form.text === text}
          onPress={() =>
            setForm({ ...form, typedSide: "from", isTypedInBase: false, text })
          }
        />
      ))}
    </Row>
  );
}

import type { AssetCode, BalanceResponse } from "@canji/api-client";
import { useState } from "react";

import { AmountInput } from "@/components/AmountInput";
import { AmountText } from "@/components/AmountText";
import { AssetIcon } from "@/components/AssetIcon";
import { AssetSheet } from "@/components/AssetSheet";
import { Chip } from "@/components/Chip";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { isPositive } from "@/utils/decimal";
import { formatAmount, formatNaira } from "@/utils/formatAmount";
import { joinParts } from "@/utils/formatText";

import type { WithdrawalAmount } from "./useWithdrawalAmount";

type WithdrawalAmountFieldProps = {
  amount: WithdrawalAmount;
  source: BalanceResponse;
  balances: BalanceResponse[];
  minimumNgn: string | undefined;
  hasError: boolean;
  onSelectSource: (assetCode: AssetCode) => void;
};

export function WithdrawalAmountField({
  amount,
  source,
  balances,
  minimumNgn,
  hasError,
  onSelectSource,
}: WithdrawalAmountFieldProps) {
  const isCompact = useIsCompactHeight();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Column align="center" gap={isCompact ? undefined : "sm"}>
      <Chip
        leading={<AssetIcon code={source.assetCode} size={24} />}
        label={
          <>
            {`From ${source.asset.name} · `}
            <AmountText
              amount={source.available}
              code={source.assetCode}
              variant="labelStrong"
            />
          </>
        }
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <AmountInput
        label="Amount"
        text={amount.text}
        code="NGN"
        decimals={FIAT_DECIMALS}
        hasError={hasError}
        onPaste={amount.setText}
      />
      <Text variant="caption" color="textMuted" align="center">
        {describeCost(amount, minimumNgn)}
      </Text>
      <AssetSheet
        title="Withdraw from"
        balances={balances.filter(
          ({ assetCode, available }) =>
            ["NGN", source.assetCode].includes(assetCode) ||
            isPositive(available),
        )}
        value={source.assetCode}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={onSelectSource}
      />
    </Column>
  );
}

function describeCost(
  { isCashOut, meetsMinimum, liveQuote: { quote } }: WithdrawalAmount,
  minimumNgn: string | undefined,
): string {
  const sale = quote
    ? `Sells ${formatAmount(quote.fromAmount, quote.fromAsset)}`
    : "Sold at the live rate";
  const minimum = minimumNgn && `Minimum ${formatNaira(minimumNgn)}`;
  return joinParts(meetsMinimum ? null : minimum, isCashOut ? sale : "No fee");
}

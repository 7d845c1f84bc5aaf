import type { AssetCode, BalanceResponse } from "@canji/api-client";

import { AmountInput } from "@/components/AmountInput";
import { KeepInView } from "@/components/KeepInView";
import { SourcePicker } from "@/components/SourcePicker";
import { VStack } from "@/components/Stack";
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
  onSelectSource: (assetCode: AssetCode) => void;
};

export function WithdrawalAmountField({
  amount,
  source,
  balances,
  minimumNgn,
  onSelectSource,
}: WithdrawalAmountFieldProps) {
  const isCompact = useIsCompactHeight();

  return (
    <KeepInView>
      <VStack align="center" gap={isCompact ? undefined : "sm"}>
        <SourcePicker
          sheetTitle="Withdraw from"
          source={source}
          balances={balances.filter(
            ({ assetCode, available }) =>
              ["NGN", source.assetCode].includes(assetCode) ||
              isPositive(available),
          )}
          onSelect={onSelectSource}
        />
        <AmountInput
          label="Amount"
          text={amount.text}
          code="NGN"
          decimals={FIAT_DECIMALS}
          hasError={amount.error !== undefined}
          onPaste={amount.changeText}
        />
        <Text variant="caption" color="textMuted" align="center">
          {describeCost(amount, minimumNgn)}
        </Text>
      </VStack>
    </KeepInView>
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

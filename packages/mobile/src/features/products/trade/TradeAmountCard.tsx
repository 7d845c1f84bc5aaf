import type { BalanceResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { AmountInput } from "@/components/AmountInput";
import { AmountText } from "@/components/AmountText";
import { AssetIcon } from "@/components/AssetIcon";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { EquivalentToggle } from "@/components/EquivalentToggle";
import { KeepInView } from "@/components/KeepInView";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { getProceedsLabel } from "@/features/products/automation/nairaTrade";
import { useBaseConversion } from "@/hooks/useBaseConversion";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { spacing } from "@/theme";
import { FIAT_DECIMALS, isFiat } from "@/utils/currencies";
import { isPositive, truncateDecimal } from "@/utils/decimal";
import { LIST_DECIMALS } from "@/utils/formatAmount";

import type { TradeSide } from "./tradeForm";
import type { Trade } from "./useTrade";

const LABELS = { from: "You pay", to: "You get" };

type TradeAmountCardProps = {
  trade: Trade;
  side: TradeSide;
  onPickAsset: () => void;
};

export function TradeAmountCard({
  trade,
  side,
  onPickAsset,
}: TradeAmountCardProps) {
  const { form, entry, enterAmount } = trade;
  const { baseCurrency } = entry;
  const balance = trade.balances[side];
  const { assetCode, asset } = balance;
  const conversion = useBaseConversion(balance);
  const isCompact = useIsCompactHeight();
  const isTyped = form.typedSide === side;
  const isInBase = isTyped && entry.isInBase;

  const amount = trade.amounts[side];
  const assetText = isFiat(assetCode)
    ? amount
    : truncateDecimal(amount, LIST_DECIMALS);
  const quotedText = isPositive(amount) ? assetText : "";

  const equivalent = conversion && assetCode !== baseCurrency && (
    <EquivalentToggle
      amount={isInBase ? amount : conversion.convertToBase(amount)}
      code={isInBase ? assetCode : baseCurrency}
      onPress={() => enterAmount(side, amount, !isInBase)}
    />
  );
  const endsWithEquivalent = side === "from" && Boolean(equivalent);

  return (
    <KeepInView isEnabled={isTyped}>
      <Card
        gap={isCompact ? undefined : "xs"}
        style={
          isCompact && [
            styles.compactCard,
            endsWithEquivalent && styles.flipButtonClearance,
          ]
        }
      >
        <HStack justify="space-between" gap="sm">
          <Text variant="caption" color="textMuted">
            {side === "to" && trade.timing
              ? getProceedsLabel(trade.timing)
              : LABELS[side]}
          </Text>
          {side === "from" ? (
            <AvailableBalance balance={balance} />
          ) : (
            !trade.timing && equivalent
          )}
        </HStack>
        <HStack gap="sm">
          <VStack flex={1}>
            <AmountInput
              label={LABELS[side]}
              variant="amount"
              text={isTyped ? entry.text : quotedText}
              code={isInBase ? baseCurrency : assetCode}
              decimals={isInBase ? FIAT_DECIMALS : asset.decimals}
              isActive={isTyped}
              hasError={side === "from" && trade.amountError !== undefined}
              onPress={() =>
                !isTyped && !trade.timing && enterAmount(side, "0")
              }
              onPaste={
                isTyped ? entry.changeText : (text) => enterAmount(side, text)
              }
            />
          </VStack>
          <Chip
            label={assetCode}
            accessibilityLabel={`${LABELS[side]} in ${asset.name}. Change asset`}
            leading={<AssetIcon code={assetCode} size={isCompact ? 26 : 30} />}
            background="surfaceRaised"
            hasChevron
            onPress={onPickAsset}
          />
        </HStack>
        {endsWithEquivalent && equivalent}
      </Card>
    </KeepInView>
  );
}

function AvailableBalance({ balance }: { balance: BalanceResponse }) {
  return (
    <Text
      variant="caption"
      color="textMuted"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.available}
    >
      <AmountText
        amount={balance.available}
        code={balance.assetCode}
        variant="caption"
        color="textMuted"
      />{" "}
      available
    </Text>
  );
}

const styles = StyleSheet.create({
  compactCard: { paddingVertical: spacing.sm },
  flipButtonClearance: { paddingBottom: spacing.md },
  available: { flexShrink: 1 },
});
